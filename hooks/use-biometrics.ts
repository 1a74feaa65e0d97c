import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { askBiometrics, hasBiometrics } from "@/lib/device/biometrics";
import { confirm } from "@/lib/feedback";
import { t } from "@/lib/i18n";
import { choose } from "@/lib/session/session";
import { toastFailure } from "./use-action";
import { useSignedIn } from "./use-signed-in";

/** It is turned on only after it has been seen to work. */
const setBiometrics = async (isWanted: boolean) =>
  choose({
    biometrics: isWanted && (await askBiometrics(t("settings.biometrics"), t("cancel"))) === "passed",
  }).catch(toastFailure);

export function useBiometricsSwitch() {
  const isOn = useSignedIn().choices.biometrics ?? false;
  const { data: isAvailable } = useQuery({
    queryKey: ["biometrics"],
    queryFn: hasBiometrics,
    networkMode: "always",
    meta: { isStored: false },
  });
  return { isOn, onChange: setBiometrics, disabled: !isOn && !isAvailable };
}

export function useBiometricsOffer(): void {
  const { offersBiometrics, signal } = useSignedIn();
  useEffect(() => {
    if (!offersBiometrics) return;
    const offer = {
      title: t("unlock.offer"),
      body: t("unlock.offerBody"),
      confirm: t("unlock.turnOn"),
      cancel: t("unlock.notNow"),
    };
    void confirm(offer).then((isWanted) => (signal.aborted ? undefined : setBiometrics(isWanted)));
  }, [offersBiometrics, signal]);
}

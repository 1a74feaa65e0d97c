import { useState } from "react";
import { BeginSetup, FirstCode, RecoveryCodes, TurnOff } from "@/components/settings/two-factor-steps";
import { Page } from "@/components/ui/page";
import type { ScreenProps } from "@/hooks/use-screens";
import { useSignedIn } from "@/hooks/use-signed-in";
import type { TwoFactorSetup } from "@shared/schemas/auth";

export function TwoFactor({ navigation }: ScreenProps<"TwoFactor">) {
  const { twoFactorMethod } = useSignedIn().user;
  const [setup, setSetup] = useState<TwoFactorSetup>();
  const [codes, setCodes] = useState<string[]>();

  function step() {
    if (codes) return <RecoveryCodes codes={codes} />;
    if (setup)
      return <FirstCode setup={setup} onConfirmed={setCodes} onStartOver={() => setSetup(undefined)} />;
    if (twoFactorMethod === "none") return <BeginSetup onBegun={setSetup} />;
    return <TurnOff method={twoFactorMethod} onDone={() => navigation.goBack()} />;
  }

  return <Page>{step()}</Page>;
}

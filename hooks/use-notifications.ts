import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { askForPush, listenToPush, pushAddress } from "@/lib/device/push";
import { openSystemSettings } from "@/lib/device/system-settings";
import { confirm } from "@/lib/feedback";
import { t } from "@/lib/i18n";
import type { NotificationPrefs, PushTarget } from "@shared/schemas/account";
import { toastFailure, useAction } from "./use-action";
import { useApi } from "./use-signed-in";

const PREFS_KEY = ["notifications"];

type Topic = "shiftReminders" | "approvalUpdates";

function usePrefs() {
  const api = useApi();
  // The token is left out, because the cache is not the keychain.
  const queryFn = async () => ({ ...(await api.notificationPrefs()), pushToken: null });
  return useQuery({ queryKey: PREFS_KEY, queryFn });
}

async function explainBlocked(): Promise<void> {
  const question = {
    title: t("settings.pushDenied"),
    body: t("settings.pushDeniedBody"),
    confirm: t("openSettings"),
  };
  if (await confirm(question)) await openSystemSettings?.();
}

export function useNotificationSwitch(topic: Topic, onSwitched?: (isOn: boolean) => void) {
  const [api, client, prefs] = [useApi(), useQueryClient(), usePrefs()];
  const action = useAction(
    async (isOn: boolean) => {
      if (isOn && !(await askForPush(t("settings.notifications")))) return explainBlocked();
      const changed = await api.changeNotificationPrefs({
        [topic]: isOn,
        ...(isOn && (await pushAddress())),
      });
      client.setQueryData<NotificationPrefs>(PREFS_KEY, { ...changed, pushToken: null });
      onSwitched?.(isOn);
    },
    { refreshes: PREFS_KEY, onError: toastFailure },
  );
  return { isOn: (action.isPending ? action.input : prefs.data?.[topic]) ?? false, onChange: action.run };
}

/** Binds this device's token to the session, and follows what arrives. `onTap` must keep its identity. */
export function usePush(onTap: (target: PushTarget) => void): void {
  const [api, client, { data: prefs }] = [useApi(), useQueryClient(), usePrefs()];

  useQuery({
    queryKey: ["push address"],
    enabled: Boolean(prefs?.shiftReminders || prefs?.approvalUpdates),
    meta: { isStored: false },
    async queryFn() {
      // The choice may have been made on another device, so this one may never have asked.
      const address = (await askForPush(t("settings.notifications"))) ? await pushAddress() : undefined;
      if (address) await api.changeNotificationPrefs(address);
      return null;
    },
    staleTime: Infinity,
  });

  useEffect(() => {
    const refresh = () =>
      void client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== "push address" });
    return listenToPush({
      onArrival: refresh,
      onAddress: (address) => void api.changeNotificationPrefs(address).catch(() => undefined),
      onTap(target) {
        refresh();
        onTap(target);
      },
    });
  }, [api, client, onTap]);
}

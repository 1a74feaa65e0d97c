import { useAction } from "./use-action";
import { useWholeList } from "./use-list";
import { useApi } from "./use-signed-in";

const DEVICES_KEY = ["devices"];

export const useDevices = () => useWholeList(DEVICES_KEY, useApi().listDevices);

export const useEndDevice = () => useAction(useApi().endDevice, { refreshes: DEVICES_KEY });

export const usePrivacyRequests = () => useWholeList(["privacy"], useApi().listPrivacyRequests);

export const useRequestPrivacy = () => useAction(useApi().requestPrivacy, { refreshes: ["privacy"] });

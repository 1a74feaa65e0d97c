import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { pushTarget, type PushTarget } from "@shared/schemas/account";
import { PUSH_CHANNEL, type PushPlatform } from "@shared/vocabulary";

export type PushAddress = { pushToken: string; pushPlatform: PushPlatform };

const addressOf = ({ data }: Notifications.DevicePushToken): PushAddress => ({
  pushToken: String(data),
  pushPlatform: Platform.OS === "ios" ? "ios" : "android",
});

/** Android shows its permission prompt only once a channel exists. */
export async function askForPush(channelName: string): Promise<boolean> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** The platform's own token, for our server to use. There is none without permission. */
export async function pushAddress(): Promise<PushAddress | undefined> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted ? addressOf(await Notifications.getDevicePushTokenAsync()) : undefined;
}

export function listenToPush(listener: {
  onTap(target: PushTarget): void;
  onArrival(): void;
  onAddress(address: PushAddress): void;
}) {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  function open(response: Notifications.NotificationResponse | null) {
    const target = pushTarget.safeParse(response?.notification.request.content.data).data;
    if (response) Notifications.clearLastNotificationResponse();
    if (target) listener.onTap(target);
  }
  // The tap that started the app came before anyone listened.
  open(Notifications.getLastNotificationResponse());
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(open),
    Notifications.addNotificationReceivedListener(listener.onArrival),
    Notifications.addPushTokenListener((token) => listener.onAddress(addressOf(token))),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

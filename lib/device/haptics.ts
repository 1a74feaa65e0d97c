import * as Haptics from "expo-haptics";

export const tapSuccess = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);

import * as Linking from "expo-linking";

export const openSystemSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

import Constants from "expo-constants";

/** Set with API_URL when the app is built. */
export const SERVER_ORIGIN: string = Constants.expoConfig?.extra?.serverOrigin;

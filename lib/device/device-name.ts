import * as Device from "expo-device";

/** The model, and not the name that the owner gave the phone. */
export const deviceName = () => [Device.modelName, Device.osName].filter(Boolean).join(" · ");

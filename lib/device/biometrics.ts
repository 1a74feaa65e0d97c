import * as LocalAuthentication from "expo-local-authentication";

export type BiometricOutcome = "passed" | "cancelled" | "failed";

export async function hasBiometrics(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync().catch(() => undefined);
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

/** The phone's passcode is no way in: colleagues who share a phone all know it. */
export async function askBiometrics(promptMessage: string, cancelLabel: string): Promise<BiometricOutcome> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel,
    fallbackLabel: "",
    disableDeviceFallback: true,
    biometricsSecurityLevel: "strong",
  }).catch(() => undefined);
  if (result?.success) return "passed";
  return result?.error.endsWith("_cancel") ? "cancelled" : "failed";
}

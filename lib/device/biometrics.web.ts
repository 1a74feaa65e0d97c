export const hasBiometrics = async () => false;

export const askBiometrics = async () => "failed" as const;

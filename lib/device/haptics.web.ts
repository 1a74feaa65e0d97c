export const tapSuccess = () => undefined;

export const deviceName = () => "Browser";

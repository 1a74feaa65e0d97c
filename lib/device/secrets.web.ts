// A browser has no keychain, so tokens live no longer than the tab.
export { sessionData as secrets } from "./session-data";

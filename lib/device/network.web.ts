import { onlineManager } from "@tanstack/react-query";

/** TanStack Query follows the browser's events by itself, but starts by assuming a connection. */
export const watchNetwork = () => onlineManager.setOnline(navigator.onLine);

import { onlineManager } from "@tanstack/react-query";
import { SERVER_ORIGIN } from "@/constants/server";
import { SECOND_MS } from "@shared/limits";
import { noteServerTime } from "../clock";
import type { Connect } from "./api";
import { connectHttp } from "./http-api";

const line = {
  origin: SERVER_ORIGIN,
  timeoutMs: 15 * SECOND_MS,
  isOnline: () => onlineManager.isOnline(),
  onServerTime: noteServerTime,
};

/** The app's only way to the server. Tests put the fake here. */
export const connect: Connect = (link) => connectHttp(line, link);

import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ERRORS, isRefusal, Refusal, type ErrorCode, type RefusalDetails } from "@shared/errors";
import type { Tokens } from "@shared/schemas/auth";
import { Unanswered, type SessionLink } from "./api";
import { reportEnd } from "./session-end";

export type Line = {
  origin: string;
  timeoutMs: number;
  isOnline(): boolean;
  onServerTime?(time: number): void;
};

type ErrorBody = { error?: RefusalDetails & { code?: ErrorCode } };

function errorIn({ data }: AxiosResponse<ErrorBody | BufferSource | undefined>): ErrorBody["error"] {
  try {
    // A refused download comes as bytes too.
    const isBytes = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
    return (isBytes ? (JSON.parse(new TextDecoder().decode(data)) as ErrorBody) : data)?.error;
  } catch {
    return undefined;
  }
}

/** Only our own error codes count as a verdict. A proxy's 404 or a 5xx is no answer at all. */
function failureOf(response: AxiosResponse): Refusal | Unanswered {
  const { code, ...details } = errorIn(response) ?? {};
  const isVerdict = code && code in ERRORS && (response.status < 500 || code === "storage_full");
  return isVerdict ? new Refusal(code, { ...details, status: response.status }) : new Unanswered("failed");
}

// A Wi-Fi sign-in page answers 200 to everything, and a draft must not pass for saved on its word.
const isOurs = ({ status, headers, data }: AxiosResponse) =>
  status === 204 || (typeof data === "object" && !String(headers["content-type"]).startsWith("text/html"));

/** Sends calls with the session's token, and renews the token when it has expired. */
export function openTransport(line: Line, link?: SessionLink) {
  const http = axios.create({
    baseURL: `${line.origin}/api`,
    timeout: line.timeoutMs,
    validateStatus: null,
    signal: link?.signal,
  });
  let tokens = link?.tokens;
  let renewal: Promise<void> | undefined;

  http.interceptors.request.use((config) => {
    if (!line.isOnline()) throw new Unanswered("offline");
    return config;
  });
  http.interceptors.response.use(
    (response) => {
      if (link?.signal?.aborted) throw new Unanswered("dropped");
      if (response.status >= 300 || !isOurs(response)) throw failureOf(response);
      if (response.headers.date) line.onServerTime?.(Date.parse(response.headers.date));
      return response;
    },
    (error: unknown) => {
      if (link?.signal?.aborted) throw new Unanswered("dropped");
      throw error instanceof Unanswered ? error : new Unanswered("failed");
    },
  );

  async function renew({ refreshToken }: Tokens): Promise<void> {
    const { data } = await http.post<Tokens>("/auth/refresh", { refreshToken });
    await link?.onTokens?.(data);
    tokens = data;
  }

  async function sendOnce<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const authorization = tokens && `Bearer ${tokens.accessToken}`;
    return (await http.request<Reply>({ ...config, headers: { ...config.headers, authorization } })).data;
  }

  async function sendRenewing<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const used = tokens;
    try {
      return await sendOnce(config);
    } catch (error) {
      if (!used || !isRefusal(error, "session_expired")) throw error;
      // Calls that fail together share one renewal, and a late one finds it done.
      if (tokens === used) await (renewal ??= renew(used).finally(() => (renewal = undefined)));
      return sendOnce(config);
    }
  }

  return async function send<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    try {
      return await sendRenewing(config);
    } catch (error) {
      reportEnd(link, error);
      throw error;
    }
  };
}

export const KEYS = {
  SECRET_KEY: "a-secret-key-for-tests-only-0123456789",
  OPERATOR_KEY: "an-operator-key-for-tests-only-0123456789",
};

/** Plain HTTP, as an outside program would call the API. */
export function httpClient(origin, token, baseHeaders = {}) {
  async function send(method, path, body, headers = {}) {
    const isRaw = body === undefined || body instanceof FormData || body instanceof Uint8Array;
    const response = await fetch(`${origin}${path.startsWith("/api/") ? "" : "/api"}${path}`, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isRaw && { "content-type": "application/json" }),
        ...baseHeaders,
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = response.headers.get("content-type")?.startsWith("application/json")
      ? JSON.parse(bytes.toString())
      : undefined;
    return { status: response.status, headers: response.headers, bytes, body: json, code: json?.error?.code };
  }

  /** For the steps that a test takes for granted: gives the body, and throws on a refusal. */
  async function must(method, path, body, headers) {
    const reply = await send(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
    return reply.body;
  }

  const verbs = (call) =>
    Object.fromEntries(
      ["get", "post", "put", "patch", "delete"].map((verb) => [
        verb,
        (...rest) => call(verb.toUpperCase(), ...rest),
      ]),
    );
  return { token, send, ...verbs(send), must: verbs(must) };
}

export function fileForm(bytes, name, fields = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, String(value));
  form.append("file", new Blob([bytes]), name);
  return form;
}

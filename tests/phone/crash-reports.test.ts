import { expect, jest, test } from "@jest/globals";
import * as Sentry from "@sentry/react-native";
import { captureCrash, startSentry } from "@/lib/device/sentry";

// The library starts a timer of its own on import, which would outlive the test.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual("@sentry/react-native");
});

test("a crash event says where the code failed, and holds no name, token or URL parameter", async () => {
  const sent = [];
  const transport = () => ({ send: async (envelope) => (sent.push(envelope), {}), flush: async () => true });
  startSentry("https://key@crashes.example.test/1", { transport, enableNative: false });
  Sentry.setUser({ username: "Freja Holm" });
  Sentry.setExtra("authorization", "Bearer secret-token");
  Sentry.addBreadcrumb({ category: "xhr", data: { url: "/api/hours?worker=Freja" } });
  const error = new TypeError("Freja Holm has no secret-token");
  error.stack = `${error}\n    at submitEntry (https://hours.example.test/index.bundle?worker=Freja:12:34)`;
  captureCrash(error);
  await Sentry.flush();

  const [[, [[, event]]]] = sent;
  expect(event.exception.values).toMatchObject([
    { type: "TypeError", stacktrace: { frames: [{ function: "submitEntry", lineno: 12 }] } },
  ]);
  expect(JSON.stringify(sent)).not.toMatch(/Freja|secret-token|worker=/);
});

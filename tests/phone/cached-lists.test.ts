import { expect, test } from "@jest/globals";
import { dehydrate, QueryClient } from "@tanstack/react-query";
import { serializeCapped } from "@/lib/query-cache";

function storedOf(lists) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(lists).forEach(([name, data], at) =>
    client.setQueryData([name], data, { updatedAt: at + 1 }),
  );
  const text = serializeCapped({ timestamp: 0, buster: "", clientState: dehydrate(client) });
  const { queries } = JSON.parse(text).clientState;
  return { text, kept: Object.fromEntries(queries.map(({ queryKey, state }) => [queryKey[0], state.data])) };
}

test("the cache keeps the newest lists that fit, well within what Android gives a key", () => {
  const large = "æ".repeat(300_000);
  const { text, kept } = storedOf({
    small: "x",
    oldest: large,
    older: large,
    newest: large,
    huge: large.repeat(3),
  });
  expect(Object.keys(kept)).toEqual(["newest", "older", "small"]);
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
});

test("a long list keeps its first page", () => {
  const { kept } = storedOf({ inbox: { pages: ["first", "second"], pageParams: ["", "next"] } });
  expect(kept.inbox).toEqual({ pages: ["first"], pageParams: [""] });
});

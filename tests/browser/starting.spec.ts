import { expect } from "@playwright/test";
import { button, fillSignIn, server, signIn, tap, test, words, worker } from "./steps";

const HOME = "No hours registered this month.";

test("sign-in is usable after at most 350 kB of gzipped JavaScript, which may be cached", async ({
  page,
}) => {
  const scripts = [];
  page.on("request", (request) => request.resourceType() === "script" && scripts.push(request.url()));
  await page.goto(server.url, { waitUntil: "networkidle" });
  await expect(button(page, "Sign in")).toBeEnabled();

  let bytes = 0;
  for (const url of scripts) {
    const { headers } = await fetch(url, { method: "HEAD", headers: { "accept-encoding": "gzip" } });
    expect(headers.get("content-encoding")).toBe("gzip");
    expect(headers.get("cache-control")).toContain("immutable");
    bytes += Number(headers.get("content-length"));
  }
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(350_000);
});

test("when the rest of the app cannot be fetched, there is a way to try again", async ({ page }) => {
  await page.route("**/workspace-*.js", (route) => route.abort());
  await page.goto(server.url);
  await fillSignIn(page, worker);
  await expect(words(page, "Something went wrong")).toBeVisible();
  await page.unroute("**/workspace-*.js");
  await tap(page, "Try again");
  await expect(words(page, HOME)).toBeVisible();
});

test("a screen that crashes says so, and signing out gets past it", async ({ page }) => {
  await page.route("**/api/hours?month=*", (route) =>
    route.fulfill({ json: { items: [{}], nextCursor: null } }),
  );
  await signIn(page, worker);
  await expect(words(page, "Your saved hours are safe.")).toBeVisible();
  await page.unroute("**/api/hours?month=*");
  await tap(page, "Sign out");
  await fillSignIn(page, worker);
  await expect(words(page, HOME)).toBeVisible();
});

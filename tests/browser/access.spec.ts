import { expect } from "@playwright/test";
import { accessFaults } from "./access";
import { server, test } from "./steps";
import { tour, TOUR_NAMES } from "./tour";

const READERS = [
  { language: "en", colorScheme: "light", textSize: 100 },
  { language: "da", colorScheme: "dark", textSize: 200 },
];

for (const { language, colorScheme, textSize } of READERS) {
  test.describe(`at 320 px, ${language}, ${colorScheme}, ${textSize}% text`, () => {
    test.use({ locale: language, colorScheme, viewport: { width: 320, height: 640 } });
    test.slow();

    for (const name of TOUR_NAMES) {
      test(`the ${name} screens meet WCAG AA, and nothing is cut off`, async ({ page, context }) => {
        const standard = (16 * textSize) / 100;
        await (await context.newCDPSession(page)).send("Page.setFontSizes", { fontSizes: { standard } });
        await page.goto(server.url);
        await expect(page.locator("html")).toHaveCSS("font-size", `${standard}px`);

        await tour(name, page, language, async (screen) => {
          expect.soft(await accessFaults(page), screen).toEqual([]);
        });
      });
    }
  });
}

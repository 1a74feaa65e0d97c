import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { server, test } from "./steps";
import { tour, TOUR_NAMES } from "./tour";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Runs in the page: text that is cut off or leaves the screen, and targets too small for a thumb. */
function layoutFaults() {
  const inFront = (selector) =>
    [...document.querySelectorAll(`:is(${selector}):not([aria-hidden=true], [aria-hidden=true] *)`)].filter(
      (element) => element.checkVisibility({ opacityProperty: true }),
    );
  const cut = inFront("[dir=auto]:not(input, textarea)").filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return left < 0 || right > innerWidth + 0.5 || text.scrollWidth > text.clientWidth + 1;
  });
  const small = inFront("[role=button], [role=radio], [role=checkbox], [role=tab]").filter((target) => {
    const { width, height } = target.getBoundingClientRect();
    return Math.min(width, height) < 43.5 && !/back$/i.test(target.ariaLabel ?? "");
  });
  const name = (element) => element.ariaLabel ?? element.textContent;
  return [...cut.map((text) => `cut off: ${name(text)}`), ...small.map((target) => `small: ${name(target)}`)];
}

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
          // The PDF viewer is the browser's own.
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ iframes: false, runOnly: WCAG_AA })
            .analyze();
          const breaches = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft([...breaches, ...(await page.evaluate(layoutFaults))], screen).toEqual([]);
        });
      });
    }
  });
}

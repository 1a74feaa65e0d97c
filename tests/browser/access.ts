import AxeBuilder from "@axe-core/playwright";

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

export async function accessFaults(page) {
  // The only frame is the browser's own PDF viewer.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false, runOnly: WCAG_AA });
  const breaches = (await axe.analyze()).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  return [...breaches, ...(await page.evaluate(layoutFaults))];
}

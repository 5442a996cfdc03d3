import { createRequire } from "node:module";

const AXE_PATH = createRequire(import.meta.url).resolve("axe-core/axe.min.js");
// Only the colours differ between the themes.
const AXE_RULES = {
  dark: ["color-contrast"],
  light: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
};

export const NARROW_VIEWPORT = { width: 320, height: 640 };

function waitForIdleRendering(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame += 1)
      await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(
      finiteAnimations.map((animation) => animation.finished),
    );
  });
}

/** Returns the WCAG 2.1 AA violations of the current screen, in both themes. */
export async function findAxeViolations(page) {
  const descriptions = [];
  await page.addScriptTag({ path: AXE_PATH });
  for (const [colorScheme, runOnly] of Object.entries(AXE_RULES)) {
    await page.emulateMedia({ colorScheme });
    await waitForIdleRendering(page);
    const violations = await page.evaluate(
      async (options) => (await window.axe.run(options)).violations,
      { runOnly, iframes: false, resultTypes: ["violations"] },
    );
    descriptions.push(
      ...violations.map(
        ({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`,
      ),
    );
  }
  return descriptions;
}

// A browser has no font scale, so sizes are doubled in place. The tab bar and the day strip cap their scale on a phone.
function doubleTextSize() {
  const elements = [
    ...document.querySelectorAll("[dir], input, textarea"),
  ].filter(
    (element) =>
      !element.closest("[role=tablist], [aria-label='Days of the week']"),
  );
  const styles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(2 * ${fontSize})`,
      lineHeight: `calc(2 * ${lineHeight})`,
    };
  });
  elements.forEach((element, index) =>
    Object.assign(element.style, styles[index]),
  );
}

function listClippedElements() {
  function isInHorizontalScroller(element) {
    return (
      Boolean(element) &&
      (getComputedStyle(element).overflowX === "auto" ||
        isInHorizontalScroller(element.parentElement))
    );
  }
  const elements = [
    ...document.querySelectorAll(
      "[dir], [role=button], [role=radio], [role=tab], input, textarea",
    ),
  ];
  return elements
    .filter(
      (element) =>
        !element.closest("[aria-hidden=true], [role=img], .leaflet-container"),
    )
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 0 &&
        (left < -1 || right > innerWidth + 1) &&
        !isInHorizontalScroller(element)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Doubles the text size, and returns the texts and controls that then leave the screen's width. */
export async function findClippingAtDoubleSize(page) {
  await page.evaluate(doubleTextSize);
  await waitForIdleRendering(page);
  return page.evaluate(listClippedElements);
}

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;

async function listAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode opens no second page per analysis, and the app has no frame that would need one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations.map(
    ({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`
  );
}

/** A control is any element that takes the focus or shows the pointer cursor, except a scroll container. */
function listControlViolations(page: Page): Promise<string[]> {
  return page.locator("[tabindex], button, input, textarea").evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { overflowX, overflowY, cursor } = getComputedStyle(element);
        const isTextbox = element.matches("input, textarea");
        const isScrollContainer = !isTextbox && /auto|scroll/.test(overflowX + overflowY);
        const isControl = !isScrollContainer && (element.tabIndex >= 0 || cursor === "pointer");
        if (!isControl || !element.checkVisibility() || element.closest("[aria-hidden=true]")) return [];
        const { width, height } = element.getBoundingClientRect();
        // The focus trap of a react-native-web modal has an empty sentinel at each end.
        if (height === 0 && !element.hasChildNodes()) return [];
        return [
          !isTextbox && !/^(button|checkbox|radio|switch|tab)$/.test(element.role) && "no control role",
          !element.ariaLabel && "no name",
          Math.round(Math.min(width, height)) < minSize && `target of ${width}×${height}`
        ]
          .filter(Boolean)
          .map((fault) => `${fault}: ${element.ariaLabel ?? element.outerHTML.slice(0, 200)}`);
      }),
    MIN_TARGET_SIZE
  );
}

/** The page hides its overflow, as does a vertical scroll container, so wider content would be clipped. */
function listOverflowViolations(page: Page): Promise<string[]> {
  return page.locator("html, body, [tabindex]").evaluateAll((elements) =>
    elements
      .filter(
        (element) => element.matches("html, body") || getComputedStyle(element).overflow === "hidden auto"
      )
      .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
      .map(
        ({ tagName, scrollWidth, clientWidth }) =>
          `${tagName} has scrollWidth ${scrollWidth} > ${clientWidth}`
      )
  );
}

export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  return [
    ...(await listAxeViolations(page)),
    ...(await listControlViolations(page)),
    ...(await listOverflowViolations(page))
  ];
}

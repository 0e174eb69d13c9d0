import type {Locator, Page} from '@playwright/test';

type Matcher = (layer: Locator, exact: boolean) => Locator;

/**
 * The first match that a thumb could reach, a whole one before a partial one. The page also holds
 * what it couldn't: the screen under a sheet, earlier screens, and the closed drawer to the left.
 */
export async function findOnTop(page: Page, matchesIn: Matcher): Promise<Locator> {
  const topLayer = page.locator('#app, [aria-modal="true"]:visible').last();
  const shown = page.locator(':not([aria-hidden="true"] *, [inert] *):visible');
  const whole = matchesIn(topLayer, true).and(shown);
  const partial = matchesIn(topLayer, false).and(shown);
  await partial.first().waitFor();

  for (const matches of [whole, partial]) {
    const index = await matches.evaluateAll(elements =>
      elements.findIndex(element => element.getBoundingClientRect().right > 0),
    );
    if (index >= 0) return matches.nth(index);
  }
  return partial.first();
}

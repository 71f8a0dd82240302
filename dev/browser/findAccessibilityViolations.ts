import type axe from 'axe-core';
import type { Page } from 'playwright-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

const REPORTED_IMPACTS = ['serious', 'critical'];
const MAX_HTML_LENGTH = 200;

/** Returns one line for each element with a serious or critical axe-core finding. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() => {
    // The dropdown library accepts no label for its Modal; its list has one.
    const list = document.querySelector('[role=dialog] [role=radiogroup]');
    return window.axe.run({
      resultTypes: ['violations'],
      rules: {
        'aria-dialog-name': { enabled: list === null },
        // This rule is about scrolling with a desktop keyboard.
        'scrollable-region-focusable': { enabled: false },
      },
    });
  });
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ any, all, none, html }) => {
        const [check] = [...any, ...all, ...none];
        const element = html
          .replace(/ (class|style)="[^"]*"/g, '')
          .slice(0, MAX_HTML_LENGTH);
        return `${id}: ${check?.message} ${element}`;
      }),
    );
}

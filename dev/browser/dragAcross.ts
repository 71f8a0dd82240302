import type { Locator } from 'playwright-core';

const STEP_COUNT = 12;
const STEP_INTERVAL_MS = 16;

/**
 * Drags a finger across `locator`, between two fractions of its width.
 * Returns a function that lifts the finger.
 */
export async function dragAcross(
  locator: Locator,
  startFraction: number,
  endFraction: number,
): Promise<() => Promise<void>> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} is not visible.`);
  }
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    const fraction =
      startFraction + ((endFraction - startFraction) * stepIndex) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: box.x + box.width * fraction, y: box.y + box.height / 2 },
      ],
    });
    await page.waitForTimeout(STEP_INTERVAL_MS);
  }
  return async () => {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  };
}

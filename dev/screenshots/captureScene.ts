import path from 'node:path';
import type { ViewportSize } from 'playwright-core';
import { findAccessibilityViolations } from '../browser/findAccessibilityViolations';
import {
  openPhone,
  STANDARD_SCREEN,
  type PhoneHost,
} from '../browser/openPhone';
import { ROOT_DIRECTORY } from '../stack/paths';
import { playScene, type Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/**
 * Writes screenshots/<name>-<width>.png, also when the scene fails, and
 * returns the scene's errors and accessibility findings.
 */
export async function captureScene(
  host: PhoneHost,
  scene: Scene,
  viewport: ViewportSize,
): Promise<string[]> {
  const phone = await openPhone(host, scene, viewport);
  const problems: string[] = [];
  await playScene(scene, phone).catch(error => problems.push(String(error)));
  try {
    await phone.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${scene.name}-${viewport.width}.png`),
    });
    if (viewport === STANDARD_SCREEN) {
      problems.push(...(await findAccessibilityViolations(phone.page)));
    }
  } finally {
    await phone.close();
  }
  return [...phone.uncaughtErrors, ...problems];
}

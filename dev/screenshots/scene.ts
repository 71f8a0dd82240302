import type { Phone, PhoneSettings } from '../browser/openPhone';

/** One state of one screen. A file in scenes/ exports `scenes: Scene[]`. */
export type Scene = PhoneSettings & {
  name: string;
  /** Runs after sign-in and before the app launches. */
  prepare?: (phone: Phone) => unknown;
  /** Runs once the launched app is idle, and leads to the state to capture. */
  run?: (phone: Phone) => Promise<unknown>;
};

export async function playScene(scene: Scene, phone: Phone): Promise<void> {
  await scene.prepare?.(phone);
  await phone.launchApp();
  await scene.run?.(phone);
  await phone.waitUntilIdle();
}

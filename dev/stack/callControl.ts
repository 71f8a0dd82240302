import { getLoopbackUrl, PORTS } from '../settings';
import type { Controls } from './startFakeServers';

/** Calls one of the stack's `Controls` from another process or from the panel. */
export async function callControl<Name extends keyof Controls>(
  name: Name,
  ...args: Parameters<Controls[Name]>
): Promise<Awaited<ReturnType<Controls[Name]>>> {
  const response = await fetch(`${getLoopbackUrl(PORTS.control)}/${name}`, {
    method: 'POST',
    body: JSON.stringify(args),
  });
  if (!response.ok) {
    throw new Error(`Control ${name} failed: ${await response.text()}`);
  }
  return response.json();
}

import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, PORTS } from '../settings';
import { findExecutable } from './findExecutable';

const INSTALL_HINTS = {
  java: 'Install a Java runtime; the Firestore emulator needs it.',
  firebase: 'Install it with: npm install --global firebase-tools',
};

/** Throws a one-line error for the first missing program or busy port. */
export async function checkPrerequisites(): Promise<void> {
  for (const [name, installHint] of Object.entries(INSTALL_HINTS)) {
    if (findExecutable([name]) === null) {
      throw new Error(`The ${name} command is not on PATH. ${installHint}`);
    }
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortBusy(port)) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that uses it, such as another npm run dev.`,
      );
    }
  }
}

export async function isPortBusy(port: number): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch {
    return true;
  }
  await once(server.close(), 'close');
  return false;
}

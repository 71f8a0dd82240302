import path from 'node:path';

/** Runs `command`; an error prints its message without a stack and sets exit code 1. */
export async function runCommand(
  command: () => void | Promise<void>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}

/** npm runs scripts in the repository root and puts the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

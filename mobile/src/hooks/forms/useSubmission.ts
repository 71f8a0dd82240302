import { useRef, useState } from 'react';

type Submission<Name> = {
  /** The name of the running action, or null. */
  activeName: Name | null;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Ignores the call while an action runs, so that a double tap acts once. */
  runAction: (name: Name, action: () => Promise<unknown>) => Promise<void>;
};

export function useSubmission<Name extends string>(): Submission<Name> {
  const isRunningRef = useRef(false);
  const [activeName, setActiveName] = useState<Name | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(
    name: Name,
    action: () => Promise<unknown>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveName(name);
    setErrorMessage(null);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setActiveName(null);
    }
  }

  return { activeName, errorMessage, setErrorMessage, runAction };
}

import { useDeferredValue, type ReactNode } from 'react';

type Props = { children: ReactNode };

/** Mounts `children` after the rest of the screen, in an interruptible render. */
export default function DeferredContent({ children }: Props) {
  return useDeferredValue(true, false) ? children : null;
}

import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export default function LockGate({ children }: Props) {
  return children;
}

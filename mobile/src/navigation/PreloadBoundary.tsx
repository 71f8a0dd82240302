import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { PreloadContext } from '../hooks/preloadContext';

type Props = { children: ReactNode };

/** Marks a tab as preloaded until it is first focused. */
export default function PreloadBoundary({ children }: Props) {
  const isFocused = useIsFocused();
  const [isPreloaded, setIsPreloaded] = useState(!isFocused);
  useEffect(() => {
    if (isFocused) {
      startTransition(() => setIsPreloaded(false));
    }
  }, [isFocused]);
  return <PreloadContext value={isPreloaded}>{children}</PreloadContext>;
}

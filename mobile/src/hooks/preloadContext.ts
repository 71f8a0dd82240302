import { createContext } from 'react';

/** True inside a tab that is mounted ahead of its first use. */
export const PreloadContext = createContext(false);

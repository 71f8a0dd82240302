import { createContext } from 'react';

/**
 * True while the lock screen or the privacy cover hides the app. Modals draw
 * above any overlay, so they close themselves while it is true.
 */
export const CoverContext = createContext(false);

import { createContext, useContext } from 'react';

export type Toast = {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => void;
};

export type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return showToast;
}

import { createContext, useContext } from 'react';

export interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly onConfirm: () => void;
}

export const ConfirmationContext = createContext<(confirmation: Confirmation) => void>(() => {
  throw new Error('useConfirmation requires a ConfirmationContext provider');
});

/** Returns a function that shows the app's dialog, with Confirm and Cancel. */
export function useConfirmation(): (confirmation: Confirmation) => void {
  return useContext(ConfirmationContext);
}

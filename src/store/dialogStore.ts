import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** For a screen that is dark in both themes. */
  isDark?: boolean;
}

interface DialogState {
  /** Stays set while the dialog animates out. */
  confirmation: Confirmation | null;
  /** Null when no dialog is open. */
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useDialogStore = create<DialogState>(() => ({ confirmation: null, resolve: null }));

export function closeDialog(isConfirmed: boolean): void {
  useDialogStore.getState().resolve?.(isConfirmed);
  useDialogStore.setState({ resolve: null });
}

/** Opens the app's confirmation dialog, and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  return new Promise(resolve => useDialogStore.setState({ confirmation, resolve }));
}

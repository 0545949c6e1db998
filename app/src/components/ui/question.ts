import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The question that the web's dialog is showing. */
export const useQuestion = create<{
  open: (Question & { answer: (yes: boolean) => void }) | null;
}>(() => ({ open: null }));

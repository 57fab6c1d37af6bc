import { create } from 'zustand';
import { timing } from '@/config/timing';

interface ToastExtras {
  title?: string;
  action?: { label: string; onPress: () => void };
}

interface ShownToast extends ToastExtras {
  id: number;
  kind: 'success' | 'error' | 'info';
  text: string;
}

interface Question {
  title: string;
  /** What will happen. */
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const useFeedback = create<{ toast?: ShownToast; question?: Question }>(() => ({}));

let toastsShown = 0;
let toastTimer: ReturnType<typeof setTimeout> | undefined;
let settleQuestion: ((confirmed: boolean) => void) | undefined;

export function dismissToast(): void {
  clearTimeout(toastTimer);
  useFeedback.setState({ toast: undefined });
}

const toastOf =
  (kind: ShownToast['kind']) =>
  (text: string, extras: ToastExtras = {}): void => {
    clearTimeout(toastTimer);
    toastTimer = setTimeout(
      dismissToast,
      kind === 'error' || extras.action ? timing.longToast : timing.toast,
    );
    useFeedback.setState({ toast: { id: ++toastsShown, kind, text, ...extras } });
  };

/** One is shown at a time, and a new one replaces it. */
export const toast = {
  success: toastOf('success'),
  error: toastOf('error'),
  info: toastOf('info'),
};

export function answerQuestion(confirmed: boolean): void {
  useFeedback.setState({ question: undefined });
  settleQuestion?.(confirmed);
}

/** Asks in a sheet. Closing it means no. */
export function confirm(question: Question): Promise<boolean> {
  settleQuestion?.(false);
  useFeedback.setState({ question });
  return new Promise((resolve) => (settleQuestion = resolve));
}

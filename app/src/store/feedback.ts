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
  /** The top of the button that it answers, from the top of the window. */
  above?: number;
}

interface Question {
  title: string;
  /** What will happen. */
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Feedback {
  toast?: ShownToast;
  question?: Question;
  /** A view has the whole screen, and nothing may cover it. */
  fullScreen?: boolean;
}

export const useFeedback = create<Feedback>(() => ({}));

let toastsShown = 0;
let toastTimer: ReturnType<typeof setTimeout> | undefined;
let pressedTop: number | undefined;
let showHeldToast: (() => void) | undefined;
let settleQuestion: ((confirmed: boolean) => void) | undefined;

export function dismissToast(): void {
  clearTimeout(toastTimer);
  showHeldToast = undefined;
  useFeedback.setState({ toast: undefined });
}

const toastOf =
  (kind: ShownToast['kind']) =>
  (text: string, extras: ToastExtras = {}): void => {
    if (useFeedback.getState().fullScreen) {
      showHeldToast = () => toastOf(kind)(text, extras);
      return;
    }
    clearTimeout(toastTimer);
    toastTimer = setTimeout(
      dismissToast,
      kind === 'error' || extras.action ? timing.longToast : timing.toast,
    );
    useFeedback.setState({
      toast: { id: ++toastsShown, kind, text, above: pressedTop, ...extras },
    });
    pressedTop = undefined;
  };

/** One is shown at a time, and a new one replaces it. */
export const toast = {
  success: toastOf('success'),
  error: toastOf('error'),
  info: toastOf('info'),
};

/** Keeps the next toast off a button that was just pressed, since Undo takes its place. */
export function keepToastAbove(top: number | undefined): void {
  pressedTop = top;
}

/** Holds toasts back until the returned function is called, which shows the last of them. */
export function enterFullScreen(): () => void {
  dismissToast();
  useFeedback.setState({ fullScreen: true });
  return () => {
    useFeedback.setState({ fullScreen: false });
    showHeldToast?.();
  };
}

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

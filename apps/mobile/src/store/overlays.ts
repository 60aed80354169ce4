import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Names the deed, such as "Delete"; never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export interface ToastMessage {
  text: string;
  kind: 'done' | 'failed';
}

interface OverlayState {
  /** The mounted `Overlays` components, topmost last. */
  hosts: string[];
  question: OpenQuestion | null;
  toast: ToastMessage | null;
}

export const useOverlays = create<OverlayState>(() => ({ hosts: [], question: null, toast: null }));

export const addOverlayHost = (id: string): (() => void) => {
  useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter(host => host !== id) }));
};

/** Asks in the app's own dialog. A question that is still open counts as cancelled. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise(resolve => {
    useOverlays.getState().question?.answer(false);
    const answer = (confirmed: boolean) => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

export const toast = (text: string, kind: ToastMessage['kind'] = 'done'): void =>
  useOverlays.setState({ toast: { text, kind } });

/** For when the user or role changes: what was being asked or told was the last one's. */
export const dismissOverlays = (): void => {
  useOverlays.getState().question?.answer(false);
  hideToast();
};

export const hideToast = (): void => useOverlays.setState({ toast: null });

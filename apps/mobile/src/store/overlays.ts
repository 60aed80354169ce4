import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  /** Names the deed, such as "Delete"; never "OK". */
  confirmLabel: string;
  /** A second deed, for `choose`. */
  otherLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Choice = 'confirm' | 'other' | 'cancel';

export interface OpenQuestion extends Question {
  answer: (choice: Choice) => void;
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
  /** Open forms whose last save has had no answer. */
  openSaves: number;
}

export const useOverlays = create<OverlayState>(() => ({
  hosts: [],
  question: null,
  toast: null,
  openSaves: 0,
}));

export const addOverlayHost = (id: string): (() => void) => {
  useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter(host => host !== id) }));
};

/** Asks in the app's own dialog. A question that is still open counts as cancelled. */
export const choose = (question: Question): Promise<Choice> =>
  new Promise(resolve => {
    useOverlays.getState().question?.answer('cancel');
    const answer = (choice: Choice) => {
      useOverlays.setState({ question: null });
      resolve(choice);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });

export const confirm = async (question: Question): Promise<boolean> =>
  (await choose(question)) === 'confirm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard your changes?',
    message:
      useOverlays.getState().openSaves > 0
        ? 'Your last save has had no answer, so it may have gone through. Look before you enter it again.'
        : 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });

export const toast = (text: string, kind: ToastMessage['kind'] = 'done'): void =>
  useOverlays.setState({ toast: { text, kind } });

/** For when the user or role changes: what was being asked or told was the last one's. */
export const dismissOverlays = (): void => {
  useOverlays.getState().question?.answer('cancel');
  hideToast();
};

export const hideToast = (): void => useOverlays.setState({ toast: null });

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useDraftValue } from '@/hooks/useDraft';
import { discardDraft } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { confirm, toast } from '@/store/overlays';
import { failureText, statusOf } from '@/utils/failure';

export interface DiscardWording {
  button: string;
  title: string;
  message: string;
  confirmLabel: string;
  done: string;
}

interface DiscardButtonProps {
  target: DraftTarget;
  /** A scheduled self-check, which counts as excused once it is discarded. */
  excuses?: boolean;
  /** For a draft whose discarding means something else, such as a correction. */
  wording?: DiscardWording;
}

const DISCARD: DiscardWording = {
  button: 'Discard draft',
  title: 'Discard this draft?',
  message: 'Every score and note in it will be deleted. This cannot be undone.',
  confirmLabel: 'Discard',
  done: 'Draft discarded',
};
const EXCUSE: DiscardWording = {
  button: 'Excuse this check',
  title: 'Excuse this check?',
  message: 'Its scores will be deleted, and it will not come back.',
  confirmLabel: 'Excuse',
  done: 'Check excused',
};

const NOT_YOURS = 'It holds a colleague’s work, so only a principal can discard it.';

export const DiscardButton = ({ target, excuses = false, wording }: DiscardButtonProps) => {
  const navigation = useNavigation();
  const discardsAny = useCan('draft.discardAny');
  const [busy, setBusy] = useState(false);
  const started = useDraftValue([target], ([view]) => view?.status.started);
  const { button, done, ...question } = wording ?? (excuses ? EXCUSE : DISCARD);

  if (!started && !busy) return null;

  const discard = async () => {
    if (!(await confirm({ ...question, danger: true }))) return;
    setBusy(true);
    try {
      await discardDraft(target);
      toast(done);
      navigation.goBack();
    } catch (error) {
      const why = statusOf(error) === 403 ? NOT_YOURS : failureText(error);
      const advice = statusOf(error) === 409 && !discardsAny ? '. Ask your principal.' : '';
      toast(`Not discarded. ${why}${advice}`, 'failed');
      setBusy(false);
    }
  };

  return (
    <Button
      title={button}
      icon="trash-outline"
      variant="danger"
      compact
      className="mt-4 self-center"
      loading={busy}
      onPress={discard}
    />
  );
};

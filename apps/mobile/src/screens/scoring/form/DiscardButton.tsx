import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui';
import { useDraftValue } from '@/hooks/useDraft';
import { discardDraft } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { failureText, statusOf } from '@/utils/failure';

interface DiscardButtonProps {
  target: DraftTarget;
  /** A scheduled self-check, which counts as excused once it is discarded. */
  excuses?: boolean;
}

const DISCARD = {
  button: 'Discard draft',
  title: 'Discard this draft?',
  message: 'Every score and note in it will be deleted. This cannot be undone.',
  confirmLabel: 'Discard',
};
const EXCUSE = {
  button: 'Excuse this check',
  title: 'Excuse this check?',
  message: 'Its scores will be deleted, and it will not come back.',
  confirmLabel: 'Excuse',
};

const NOT_YOURS = 'It holds a colleague’s work, so only a principal can discard it.';

export const DiscardButton = ({ target, excuses = false }: DiscardButtonProps) => {
  const navigation = useNavigation();
  const isPrincipal = useMembership().role === 'principal';
  const [busy, setBusy] = useState(false);
  const started = useDraftValue([target], ([view]) => view?.status.started);
  const { button, ...question } = excuses ? EXCUSE : DISCARD;

  if (!started && !busy) return null;

  const discard = async () => {
    if (!(await confirm({ ...question, danger: true }))) return;
    setBusy(true);
    try {
      await discardDraft(target);
      toast(excuses ? 'Check excused' : 'Draft discarded');
      navigation.goBack();
    } catch (error) {
      const why = statusOf(error) === 403 ? NOT_YOURS : failureText(error);
      const advice = statusOf(error) === 409 && !isPrincipal ? '. Ask your principal.' : '';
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

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ConflictChoice } from '@/components/attention/ConflictChoice';
import { Field, InlineMessage } from '@/components/ui';
import { useDraftValue } from '@/hooks/useDraft';
import { contestText, editValue, settleConflict } from '@/services/sync/drafts';
import { isSameSpot } from '@/services/sync/queue/changes';
import type { DraftTarget, Spot } from '@/services/sync/queue/draft';
import { valueAt } from '@/services/sync/queue/view';
import { noteField } from '@sprout/core';

interface DraftTextProps {
  target: DraftTarget;
  field: 'note' | 'comment' | 'strengths' | 'nextStep';
  /** For a note, the line that it is on. */
  lineId?: string;
  label: string;
  hint: string;
  autoFocus?: boolean;
}

const schema = z.object({ text: noteField });

/**
 * A text that goes into the draft as it is typed, so there is nothing to save. It follows a
 * colleague's newer text until the first key. From then on it stays, and both are offered.
 */
export const DraftText = ({ target, field, lineId, ...input }: DraftTextProps) => {
  const spot: Spot = { id: lineId ?? null, field };
  const { shown, conflict, undisputed } = useDraftValue([target], ([view]) => ({
    shown: view ? String(valueAt(view, spot)) : '',
    conflict: view?.draft?.conflicts.find(other => isSameSpot(other, spot)),
    // A text that goes because its draft was discarded or submitted is nobody's rival.
    undisputed: view?.record?.status !== 'draft' || !!view.draft?.refusal,
  }));
  const [typed, setTyped] = useState<string | null>(null);
  if (typed !== null && (conflict || (undisputed && typed !== shown))) setTyped(null);
  const text = typed ?? shown;

  useEffect(() => {
    if (text !== shown) contestText(target, { id: lineId ?? null, field }, text);
  }, [target, lineId, field, text, shown]);

  const { formState, trigger } = useForm({
    resolver: zodResolver(schema),
    values: { text },
    resetOptions: { keepErrors: true },
  });
  useEffect(() => void trigger(), [trigger, text]);

  return (
    <>
      <Field
        multiline
        value={text}
        error={formState.errors.text?.message}
        onChangeText={next => {
          editValue(target, spot, next);
          setTyped(next);
        }}
        onBlur={() => setTyped(null)}
        {...input}
      />
      {conflict && (
        <>
          <InlineMessage
            tone="mid"
            text="A colleague wrote something else here. Choose which stays."
          />
          <ConflictChoice
            conflict={conflict}
            about={input.label}
            onKeep={side => settleConflict(target, conflict, side)}
          />
        </>
      )}
    </>
  );
};

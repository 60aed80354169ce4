import { memo, useCallback, useMemo, useState } from 'react';

import { RECORD_WORDS } from '@/components/quality/wording';
import { InlineMessage, Text } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useField } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useToday';
import { longDay, shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { Dimension } from '@sprout/core';

import { BeforeSubmit } from './BeforeSubmit';
import { CheckAgain } from './CheckAgain';
import { QualityButtons } from './QualityButtons';
import { QualityLine } from './QualityLine';
import type { Checklist } from './useChecklist';
import { useHistory } from './useHistory';
import { DiscardButton, type DiscardWording } from '../form/DiscardButton';
import { ScoredForm } from '../form/ScoredForm';
import { useSubmitState } from '../form/useDraftState';
import { useScoredForm } from '../form/useScoredForm';

const CANCEL_CORRECTION: DiscardWording = {
  button: 'Cancel the correction',
  title: 'Cancel this correction?',
  message:
    'Your changes are dropped. The record comes back as it was submitted, with its action items.',
  confirmLabel: 'Drop the changes',
  done: 'Correction cancelled',
};

/** Checklists that were made from the first starters end with this. The editor says it now. */
const OLD_CAVEAT = 'A starting point to adapt to your local rules, not a validated instrument.';

export const QualityForm = memo((checklist: Checklist) => {
  const { target, template, className, dueOn, correctionOf, ownAndFresh } = checklist;
  const manages = useCan('quality.manage');
  const today = useToday();
  const form = useScoredForm(target, template.dimensions);
  const submit = useSubmitState(target);
  const locked = submit !== 'none';
  const history = useHistory(checklist, submit === 'done');
  const day = useField(target, 'completedOn') ?? today;
  const [refused, setRefused] = useState<string>();
  const isVisit = template.kind === 'inspection';
  const dayText = day === today ? 'today' : shortDay(day);

  const renderLine = useCallback(
    ({ items }: Dimension, place: number) => {
      const item = items[place];
      return (
        item && <QualityLine {...{ form, item, locked, dayText }} history={history.get(item.id)} />
      );
    },
    [form, history, locked, dayText]
  );

  const description = template.description?.replace(OLD_CAVEAT, '').trim();
  const correction =
    correctionOf &&
    `You are correcting the ${RECORD_WORDS[template.kind]} of ${longDay(correctionOf)}.`;
  const intro = useMemo(
    () => (
      <>
        <InlineMessage tone="action" icon="create-outline" text={correction} />
        {!!description && (
          <Text variant="caption" className="mt-1.5 px-1">
            {description}
          </Text>
        )}
      </>
    ),
    [correction, description]
  );

  const scheduled = dueOn !== null;
  const correcting = correctionOf !== null;
  const outro = useMemo(
    () =>
      !locked && (
        <>
          {(isVisit || (correcting && manages)) && (
            <BeforeSubmit {...{ target, isVisit, refused }} onRefuse={setRefused} />
          )}
          {(manages || (ownAndFresh && !scheduled && !correcting)) && (
            <DiscardButton
              target={target}
              excuses={scheduled}
              wording={correcting ? CANCEL_CORRECTION : undefined}
            />
          )}
        </>
      ),
    [locked, isVisit, correcting, manages, ownAndFresh, scheduled, target, refused]
  );

  const when = correctionOf
    ? `correction of ${shortDay(correctionOf)}`
    : dueOn
      ? `due ${shortDay(dueOn)}`
      : dayText;

  return (
    <ScoredForm
      form={form}
      title={className}
      subtitle={dotted(template.name, when)}
      chips={<CheckAgain form={form} history={history} />}
      renderLine={renderLine}
      intro={intro}
      outro={outro}
      buttons={
        <QualityButtons
          {...{ form, submit }}
          badDay={refused !== undefined}
          recordId={target.recordId}
        />
      }
    />
  );
});
QualityForm.displayName = 'QualityForm';

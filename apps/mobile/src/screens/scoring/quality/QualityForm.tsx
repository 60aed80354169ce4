import { memo, useCallback, useMemo } from 'react';

import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { type Dimension, entriesOf } from '@sprout/core';

import { QualityButtons } from './QualityButtons';
import { QualityLine } from './QualityLine';
import type { Checklist } from './useChecklist';
import { DiscardButton } from '../form/DiscardButton';
import { ScoredForm } from '../form/ScoredForm';
import { useSubmitState } from '../form/useDraftState';
import { useScoredForm } from '../form/useScoredForm';

export const QualityForm = memo(({ target, template, className, dueOn }: Checklist) => {
  const { role } = useMembership();
  const form = useScoredForm(target, template.dimensions);
  const submit = useSubmitState(target);
  const locked = submit !== 'none';

  const visit = useApiQuery('getLastVisits', { id: target.classId }).data?.visits.find(
    ({ templateId, recordId }) => templateId === template.id && recordId !== target.recordId
  );
  // On a submitted record, the class's latest visit may be a later one.
  const lastScores = submit === 'done' ? undefined : visit?.scores;
  const last = useMemo(() => entriesOf(lastScores ?? []), [lastScores]);

  const renderLine = useCallback(
    ({ items }: Dimension, place: number) => {
      const item = items[place];
      const lastMark = (item && last.get(item.id)?.mark) ?? null;
      return item && <QualityLine form={form} item={item} lastMark={lastMark} locked={locked} />;
    },
    [form, last, locked]
  );

  const { description } = template;
  const intro = useMemo(
    () =>
      !!description && (
        <Text variant="caption" className="mt-1.5 px-1">
          {description}
        </Text>
      ),
    [description]
  );

  const scheduled = dueOn !== null;
  const discardable = !locked && (role === 'principal' || !scheduled);
  const outro = useMemo(
    () => discardable && <DiscardButton target={target} excuses={scheduled} />,
    [discardable, target, scheduled]
  );

  return (
    <ScoredForm
      form={form}
      title={className}
      subtitle={dotted(template.name, dueOn && `due ${shortDay(dueOn)}`)}
      renderLine={renderLine}
      intro={intro}
      outro={outro}
      buttons={<QualityButtons form={form} recordId={target.recordId} submit={submit} />}
    />
  );
});
QualityForm.displayName = 'QualityForm';

import { useState } from 'react';
import { View } from 'react-native';

import { Badge, Button, Chip, ChipRow, RowGroup, Text, Titled } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { useEntries } from '@/hooks/useDraft';
import { editField } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { toast } from '@/store/overlays';
import {
  type Framework,
  type Highlights,
  type Indicator,
  linesOf,
  MOST_CHOSEN,
} from '@sprout/core';

import { useHighlights } from './useDraftReport';

interface HighlightPickerProps {
  target: DraftTarget;
  framework: Framework;
}

const KINDS = [
  { field: 'strengthIds', other: 'nextStepIds', title: 'Strength', tone: 'high' },
  { field: 'nextStepIds', other: 'strengthIds', title: 'Next step', tone: 'action' },
] as const;

/** The suggested strengths and next steps, which the teacher may change. */
export const HighlightPicker = ({ target, framework }: HighlightPickerProps) => {
  const { chosen, ...shown } = useHighlights(target, framework);
  const entries = useEntries(target);
  const [changing, setChanging] = useState(false);
  const indicators = framework.domains.flatMap(linesOf);

  const toggle = ({ field, other }: (typeof KINDS)[number], id: string) => {
    const without = (kind: keyof Highlights) => shown[kind].filter(each => each !== id);
    if (shown[field].includes(id)) return editField(target, field, without(field));
    if (shown[field].length >= MOST_CHOSEN)
      return toast(`A report holds ${MOST_CHOSEN} at most. Take one off first.`, 'failed');
    editField(target, field, [...shown[field], id]);
    if (shown[other].includes(id)) editField(target, other, without(other));
  };
  const choice = ({ id, text }: Indicator) => (
    <View key={id} className="gap-1.5 py-3">
      <Text>
        <Text variant="strong">{entries.get(id)?.mark ?? '–'}</Text> {text}
      </Text>
      <ChipRow>
        {KINDS.map(kind => (
          <Chip
            key={kind.field}
            title={kind.title}
            label={`${kind.title}: ${text}`}
            selected={shown[kind.field].includes(id)}
            onPress={() => toggle(kind, id)}
          />
        ))}
      </ChipRow>
    </View>
  );
  const rows = KINDS.flatMap(({ field, title, tone }) =>
    shown[field].map(id => (
      <View
        key={`${field} ${id}`}
        className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 py-3"
      >
        <Badge text={title} tone={tone} className="min-w-20" />
        <Text className="shrink grow" style={textBasis(9)}>
          {indicators.find(each => each.id === id)?.text}
        </Text>
      </View>
    ))
  );

  return (
    <Titled
      title="Strengths and next steps"
      action={
        <Button
          title={changing ? 'Done' : 'Change'}
          label={`${changing ? 'Done with' : 'Change'} strengths and next steps`}
          variant="plain"
          compact
          onPress={() => setChanging(!changing)}
        />
      }
    >
      <RowGroup>{changing ? indicators.map(choice) : rows}</RowGroup>
      {chosen ? (
        <Button
          title="Go back to the suggestion"
          variant="plain"
          compact
          onPress={() => KINDS.forEach(({ field }) => editField(target, field, null))}
        />
      ) : (
        <Text variant="caption" className="px-1">
          {rows.length > 0
            ? 'Suggested from the scores.'
            : 'The scores suggest none. You can choose some.'}
        </Text>
      )}
    </Titled>
  );
};

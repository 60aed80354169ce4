import { useApiQuery } from '@/hooks/useApiQuery';
import type { DraftTarget, Value } from '@/services/sync/queue/draft';
import type { Difference } from '@/services/sync/queue/view';
import { linesOf } from '@sprout/core';

import { FIELD_NAMES, valueText } from './wording';

export interface RecordWords {
  /** The text of a line, or the name of one of the record's own fields. */
  nameOf: (spot: Pick<Difference, 'id' | 'field'>) => string;
  textOf: (field: Difference['field'], value: Value) => string;
}

/** Puts a draft's lines and values into words, from the form that it is on. */
export function useRecordWords(target: DraftTarget): RecordWords {
  const { kind, version } = target;
  const framework = useApiQuery(
    'getFramework',
    kind === 'assessment' ? { id: target.frameworkId, version } : null
  );
  const template = useApiQuery(
    'getQualityTemplate',
    kind === 'quality' ? { id: target.templateId, version } : null
  );
  const lines = (framework.data?.domains ?? template.data?.dimensions ?? []).flatMap(linesOf);
  const texts = new Map(lines.map(line => [line.id, line.text]));
  const lineText = (id: string): string =>
    texts.get(id) ?? (kind === 'assessment' ? 'An indicator' : 'An item');

  return {
    nameOf: ({ id, field }) => (id === null ? FIELD_NAMES[field] : lineText(id)),
    textOf: (field, value) =>
      (field === 'strengthIds' || field === 'nextStepIds') &&
      Array.isArray(value) &&
      value.length > 0
        ? value.map(lineText).join('\n')
        : valueText(field, value),
  };
}

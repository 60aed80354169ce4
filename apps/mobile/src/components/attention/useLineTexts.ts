import { useApiQuery } from '@/hooks/useApiQuery';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { linesOf } from '@sprout/core';

/** Names a line of the draft's form, or with null its comment. */
export function useLineTexts(target: DraftTarget): (id: string | null) => string {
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
  const unnamed = kind === 'assessment' ? 'An indicator' : 'An item';
  return id => (id === null ? 'Comment' : (texts.get(id) ?? unnamed));
}

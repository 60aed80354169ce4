import type { QueryState } from '@/components/common/QueryView';
import { useWholeList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';
import type { QualityTemplate, TemplateKind } from '@sprout/core';

interface Templates {
  query: QueryState<QualityTemplate[]>;
  all: QualityTemplate[];
  inUse: (kind: TemplateKind) => QualityTemplate[];
}

export function useTemplates(): Templates {
  const { kindergartenId } = useMembership();
  const query = useWholeList('listQualityTemplates', { kindergartenId });
  const all = query.data ?? [];
  return {
    query,
    all,
    inUse: kind => all.filter(template => template.kind === kind && !template.archived),
  };
}

import { useState } from 'react';

import type { QueryState } from '@/components/common/QueryView';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import { type Period, usePeriod } from '../usePeriod';

export interface QualityOverview {
  query: QueryState<QualityDashboard>;
  /** The figures are still those of the last choice. */
  outdated: boolean;
  period: Period;
  template: TemplateFigures | undefined;
  setTemplateId: (templateId: string) => void;
  lastVisitText: (templateId: string, classId: string) => string | undefined;
}

/** One checklist's figures. Until she picks one, the server does. Nothing is read unless `shown`. */
export function useDashboard(shown: boolean): QualityOverview {
  const { kindergartenId } = useMembership();
  const period = usePeriod();
  const today = useToday();
  const [templateId, setTemplateId] = useState<string>();
  const query = useApiQuery(
    'getQualityDashboard',
    shown && period.range ? { kindergartenId, templateId, brief: true, ...period.range } : null,
    { keepPrevious: true }
  );
  const template = query.data?.templates[0];

  const lastVisitText: QualityOverview['lastVisitText'] = (visitedWith, classId) => {
    // A period that has ended says nothing of the visits since.
    if (visitedWith !== template?.id || (period.range?.to ?? today) < today) return undefined;
    const lastOn = template.classScores.find(score => score.classId === classId)?.lastOn;
    if (lastOn) return `Last visit ${shortDay(lastOn)}`;
    return period.range?.from ? `No visit since ${shortDay(period.range.from)}` : 'No visit yet';
  };

  return {
    query,
    outdated: query.isPlaceholderData,
    period,
    template,
    setTemplateId,
    lastVisitText,
  };
}

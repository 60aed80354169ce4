import { useState } from 'react';

import type { QueryState } from '@/components/common/QueryView';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import type { QualityDashboard } from '@sprout/core';

import { type Period, usePeriod } from '../usePeriod';
import { openingTemplate, type TemplateFigures } from './figures';

export interface QualityOverview {
  query: QueryState<QualityDashboard>;
  /** The figures are still those of the last period. */
  outdated: boolean;
  period: Period;
  template: TemplateFigures | undefined;
  setTemplateId: (templateId: string) => void;
  lastVisitText: (templateId: string, classId: string) => string | undefined;
}

/** One request holds every template's figures, so changing the template needs no other. */
export function useDashboard(): QualityOverview {
  const { kindergartenId } = useMembership();
  const period = usePeriod();
  const today = useToday();
  const [templateId, setTemplateId] = useState<string>();
  const query = useApiQuery(
    'getQualityDashboard',
    period.range ? { kindergartenId, ...period.range } : null,
    { keepPrevious: true }
  );
  const templates = query.data?.templates ?? [];

  const lastVisitText: QualityOverview['lastVisitText'] = (visitedWith, classId) => {
    const scores = templates.find(({ id }) => id === visitedWith)?.classScores;
    // A period that has ended says nothing of the visits since.
    if (!scores || (period.range?.to ?? today) < today) return undefined;
    const lastOn = scores.find(score => score.classId === classId)?.lastOn;
    if (lastOn) return `Last visit ${shortDay(lastOn)}`;
    return period.range?.from ? `No visit since ${shortDay(period.range.from)}` : 'No visit yet';
  };

  return {
    query,
    outdated: query.isPlaceholderData,
    period,
    template: templates.find(({ id }) => id === templateId) ?? openingTemplate(templates),
    setTemplateId,
    lastVisitText,
  };
}

import { useDeferredValue, useEffect, useMemo } from 'react';

import { ReportBody } from '@/components/reports/ReportBody';
import { Text } from '@/components/ui';
import { useField } from '@/hooks/useDraft';
import { refreshQueries } from '@/services/sync/query-client';

import { type DraftReportProps, useDraftReport } from './useDraftReport';
import { useMoments } from './useMoments';

/** The draft through the same component, and the same rules, as the family's report. */
export const ReportPreview = (props: DraftReportProps) => {
  const { target } = props.pupil;
  const { content, lacksHistory } = useDraftReport(props);
  const { moments, momentIds } = useMoments(target);
  // The comment may be being typed just above, and must not wait for the chart.
  const comment = useDeferredValue(useField(target, 'comment'));
  // The class's list says who has scored, whom the report names.
  useEffect(() => void refreshQueries(['getClassSheet']), []);
  const report = useMemo(() => ({ ...content.report, comment }), [content, comment]);
  const unscored =
    content.scores.filter(({ value }) => value !== null).length <
    content.framework.domains.flatMap(domain => domain.indicators).length;

  return (
    <>
      {unscored && <Text variant="caption">The figures count only what is scored so far.</Text>}
      {(lacksHistory || moments.length < momentIds.length) && (
        <Text variant="caption">
          Earlier terms or moments could not be loaded here. The family’s report will include them.
        </Text>
      )}
      <ReportBody content={{ ...content, report, moments }} />
    </>
  );
};

import { EmptyState, QueryView, Screen } from '@/components/common';
import { ReportBody } from '@/components/reports/ReportBody';
import { Button } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDownload } from '@/hooks/useDownload';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { ageText, shortDay } from '@/utils/dates';
import { statusOf } from '@/utils/failure';
import { dotted } from '@/utils/wording';

import { ReopenButton } from './ReopenButton';

export const ReportScreen = ({ route }: RouteProps<'Report'>) => {
  const id = route.params.reportId;
  const { role } = useMembership();
  const query = useApiQuery('getReportContent', { id });
  const pdf = useDownload('getReportPdf');

  const content = query.data;
  if (!content) {
    return (
      <Screen title="Report">
        {statusOf(query.error) === 404 ? (
          <EmptyState
            icon="document-text-outline"
            title="This report is no longer here"
            message="It may have been reopened for a correction. The new one appears with the child’s other reports."
          />
        ) : (
          <QueryView query={query}>{() => null}</QueryView>
        )}
      </Screen>
    );
  }

  const { child, report, date } = content;
  return (
    <Screen
      title={child.name}
      subtitle={dotted(report.term, shortDay(date), ageText(child.birthDate, date))}
      onRefresh={query.refetch}
      action={
        <Button
          title="PDF"
          variant="plain"
          compact
          loading={pdf.busy}
          onPress={() => void pdf.run({ id })}
        />
      }
    >
      <ReportBody content={content} />
      {role === 'principal' && <ReopenButton report={report} />}
    </Screen>
  );
};

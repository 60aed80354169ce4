import { useEffect } from 'react';

import { BooksToCorrect } from '@/components/books/BooksToCorrect';
import { EmptyState, QueryView, Screen } from '@/components/common';
import { WriteToTeacher } from '@/components/messages/WriteToTeacher';
import { ReportBody } from '@/components/reports/ReportBody';
import { useChildLabel } from '@/components/roster/useChildLabel';
import { Button } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useDownload } from '@/hooks/useDownload';
import type { RouteProps } from '@/navigation/types';
import { markRead } from '@/services/sync/read-marks';
import { ageText } from '@/utils/dates';
import { statusOf } from '@/utils/failure';
import { dotted } from '@/utils/wording';

import { HeldNotice } from './review/HeldNotice';
import { ReopenButton } from './review/ReopenButton';

export const ReportScreen = ({ route, navigation }: RouteProps<'Report'>) => {
  const id = route.params.reportId;
  const mayReopen = useCan('assessment.reopen');
  const isGuardian = useCan('report.markRead');
  const query = useApiQuery('getReportContent', { id });
  const pdf = useDownload('getReportPdf');

  const content = query.data;
  const isRead = isGuardian && content !== undefined;
  useEffect(() => {
    if (isRead) void markRead('markReportRead', { id });
  }, [isRead, id]);
  const name = useChildLabel(content?.child);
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
      title={name ?? child.name}
      subtitle={dotted(report.term, ageText(child.birthDate, date))}
      onRefresh={query.refetch}
      footer={isGuardian && <WriteToTeacher childId={child.id} />}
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
      {report.releasedAt === null && <HeldNotice report={report} />}
      <BooksToCorrect report={report} />
      <ReportBody content={content} />
      {mayReopen && (
        <ReopenButton
          report={report}
          title="Reopen assessment"
          onReopened={() =>
            navigation.replace('AssessmentForm', {
              childId: child.id,
              frameworkId: report.frameworkId,
              term: report.termId,
            })
          }
        />
      )}
    </Screen>
  );
};

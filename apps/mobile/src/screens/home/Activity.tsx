import { useNavigation } from '@react-navigation/native';

import { FamilyNewsRows, hasFamilyNews } from '@/components/books/FamilyNewsRows';
import { EmptyState } from '@/components/common';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { Badge, ListRow, RowGroup, Titled } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useReadMarks } from '@/services/sync/read-marks';
import { useMembership } from '@/store/session';
import type { HomeSummary, Role } from '@sprout/core';

import { FirstClass } from './FirstClass';
import { NewReport } from './NewReport';
import { useAssessmentTasks } from './useAssessmentTasks';
import { useQualityTasks } from './useQualityTasks';

const QUIET: Record<Role, string> = {
  principal: 'Overdue checks, assessments and notices will show here.',
  teacher: 'Self-checks, assessments and messages that need you will show here.',
  parent: 'New reports, observations, notices and messages will show here.',
};

interface ActivityProps {
  summary: HomeSummary;
}

export const Activity = ({ summary }: ActivityProps) => {
  const navigation = useNavigation();
  const { role } = useMembership();
  const tasks = [...useQualityTasks(summary), ...useAssessmentTasks(summary)];
  const { classCount, unreadMessages, notices } = summary;
  const read = useReadMarks();
  const newReports = summary.newReports.filter(({ id }) => !read.includes(id));
  const needsClass = useCan('class.manage') && classCount === 0;
  const news = hasFamilyNews(summary);
  const quiet = !news && tasks.length + newReports.length + unreadMessages + notices.length === 0;

  return (
    <>
      {needsClass && <FirstClass />}
      {quiet && !needsClass && (
        <EmptyState icon="sunny-outline" title="No activity yet" message={QUIET[role]} />
      )}
      {newReports.map((report, at) => (
        <NewReport key={report.id} report={report} leads={at === 0} />
      ))}
      {news && (
        <Titled title="New for you">
          <FamilyNewsRows news={summary} />
        </Titled>
      )}
      {tasks.length > 0 && (
        <Titled title="Due">
          <RowGroup>
            {tasks.map(({ key, badge, ...row }) => (
              <ListRow key={key} {...row} trailing={badge && <Badge {...badge} />} />
            ))}
          </RowGroup>
        </Titled>
      )}
      {unreadMessages > 0 && (
        <Titled title="Messages">
          <RowGroup>
            <ListRow
              icon="chatbubbles-outline"
              title={`${unreadMessages} unread`}
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Messages', params: { part: 'threads' } })
              }
            />
          </RowGroup>
        </Titled>
      )}
      {notices.length > 0 && (
        <Titled title="Latest notices">
          <RowGroup>
            {notices.map(notice => (
              <NoticeRow key={notice.id} notice={notice} />
            ))}
          </RowGroup>
        </Titled>
      )}
    </>
  );
};

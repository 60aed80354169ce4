import { View } from 'react-native';

import { Card, Text, Titled } from '@/components/ui';
import { ageText, longDay } from '@/utils/dates';
import {
  averagesNote,
  outlineReport,
  REPORT_CAVEAT,
  type ReportContent,
  TOP_LEVEL,
} from '@sprout/core';

import { DomainResults } from './DomainResults';
import { EarlierFrameworks } from './EarlierFrameworks';
import { Highlights } from './Highlights';
import { TeacherWords } from './TeacherWords';
import { TermChart } from './TermChart';

interface ReportBodyProps {
  /** Its trend ends with the report itself. In a preview the scores may be incomplete. */
  content: ReportContent;
}

/** A report as the family sees it. It neither scrolls nor fetches. */
export const ReportBody = ({ content }: ReportBodyProps) => {
  const { child, framework, assessorName, date } = content;
  const { chart, earlier, domains, strengths, nextSteps } = outlineReport(content);
  // The first figures on a new framework come after the words that explain them.
  const afresh = chart.terms.length === 1;
  const earlierCharts = <EarlierFrameworks present={chart} earlier={earlier} />;

  return (
    <View className="gap-3">
      <TeacherWords content={content} />
      <Highlights strengths={strengths} nextSteps={nextSteps} />
      {afresh && earlierCharts}
      <Titled title={`This term, out of ${TOP_LEVEL}`}>
        <DomainResults domains={domains} />
        <Text variant="caption" className="px-1">
          {averagesNote(chart.comparedWith)}
        </Text>
      </Titled>
      {chart.domains.length > 0 && (
        <Card title={chart.terms.length > 1 ? 'Across terms' : 'At a glance'}>
          <TermChart table={chart} />
        </Card>
      )}
      {!afresh && earlierCharts}
      <View className="gap-1.5 px-1 pt-1">
        <Text variant="caption">
          {`${framework.name}\nAssessed by ${assessorName} on ${longDay(date)}, at ${ageText(child.birthDate, date).replaceAll(' ', '\u00a0')}`}
        </Text>
        <Text variant="caption">{REPORT_CAVEAT}</Text>
      </View>
    </View>
  );
};

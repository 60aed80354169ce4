import { View } from 'react-native';

import { Card, RowGroup, Text } from '@/components/ui';
import { ageText, longDay } from '@/utils/dates';
import { countOf } from '@/utils/wording';
import { averagesNote, outlineReport, REPORT_CAVEAT, type ReportContent } from '@sprout/core';

import { DomainRow } from './DomainRow';
import { Highlights } from './Highlights';
import { IndicatorResult } from './IndicatorResult';
import { TermChart } from './TermChart';

interface ReportBodyProps {
  /** Its trend ends with the report itself. In a preview the scores may be incomplete. */
  content: ReportContent;
}

/** A report as the family sees it. It neither scrolls nor fetches. */
export const ReportBody = ({ content }: ReportBodyProps) => {
  const { report, child, framework, assessorName, date } = content;
  const { chart, domains, strengths, nextSteps } = outlineReport(content);

  return (
    <View className="gap-3">
      {chart.domains.length > 0 && <TermChart table={chart} />}
      <RowGroup>
        {domains.map(({ domainId, lines, ...figures }) => {
          const notes = lines.filter(line => line.note).length;
          return (
            <DomainRow
              key={domainId}
              subtitle={notes > 0 ? countOf(notes, 'note', 'notes') : undefined}
              {...figures}
            >
              {lines.map(line => (
                <IndicatorResult key={line.id} line={line} />
              ))}
            </DomainRow>
          );
        })}
      </RowGroup>
      <Text variant="caption" className="-mt-1 px-1">
        {averagesNote(chart.comparedWith)}
      </Text>
      {!!report.comment.trim() && (
        <Card title="From the teacher">
          <Text selectable>{report.comment.trim()}</Text>
        </Card>
      )}
      <Highlights strengths={strengths} nextSteps={nextSteps} />
      <View className="gap-1.5 px-1 pt-1">
        <Text variant="caption">
          {`${framework.name}\nAssessed by ${assessorName} on ${longDay(date)}, at ${ageText(child.birthDate, date)}`}
        </Text>
        <Text variant="caption">{REPORT_CAVEAT}</Text>
      </View>
    </View>
  );
};

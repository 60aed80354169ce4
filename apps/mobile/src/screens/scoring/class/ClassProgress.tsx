import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FamilyReach } from '@/components/reports/FamilyReach';
import { Button, Card, ProgressBar, RowGroup, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDownload } from '@/hooks/useDownload';
import type { Round } from '@/hooks/useRound';
import { countOf, dotted } from '@/utils/wording';
import type { TermCounts } from '@sprout/core';

interface ClassProgressProps {
  round: Round;
  counts: Omit<TermCounts, 'drafts'>;
  /** How many of the counted children have no row. */
  unseen: number;
  ownFramework: boolean;
  /** Whether the user may see any of the reports. */
  printable: boolean;
}

export const ClassProgress = ({
  round,
  counts,
  unseen,
  ownFramework,
  printable,
}: ClassProgressProps) => {
  const { submitted, childCount, excused } = counts;
  const navigation = useNavigation();
  const pdf = useDownload('getClassReportsPdf');
  const { id: classId, kindergartenId } = round.schoolClass;
  const chosen = { frameworkId: round.framework.id, term: round.term.id };
  const [delivery] =
    useApiQuery('getTermDelivery', { kindergartenId, classId, term: chosen.term }).data?.classes ??
    [];

  const notes = [
    !ownFramework &&
      (round.framework.ageBand
        ? 'This is not the class’s framework. A child who is assessed on it needs no other this term.'
        : 'This framework is an extra: nobody is owed it, and it does not replace the class’s own.'),
    unseen > 0 && `That includes ${countOf(unseen, 'child', 'children')} now in another class.`,
    !!delivery?.held &&
      `${countOf(delivery.held, 'report waits', 'reports wait')} for the principal.`,
  ].filter(note => note !== false);

  return (
    <>
      <Card>
        <Text variant="strong">
          {childCount + excused === 0
            ? 'Nobody was assessed on this yet'
            : dotted(
                `${submitted} of ${childCount} submitted`,
                excused > 0 && `${excused} excused`
              )}
        </Text>
        <ProgressBar
          value={submitted}
          max={childCount}
          label="Submitted"
          tone={submitted === childCount ? 'high' : 'action'}
        />
        {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
        <View className="-mx-1 -mb-2.5 -mt-1 flex-row flex-wrap justify-between gap-x-3">
          <Button
            title="Class summary"
            icon="stats-chart-outline"
            variant="plain"
            compact
            onPress={() => navigation.navigate('AssessmentSummary', { classId, ...chosen })}
          />
          {printable && (
            <Button
              title="Class PDF"
              icon="document-text-outline"
              variant="plain"
              compact
              loading={pdf.busy}
              onPress={() => pdf.run({ id: classId, ...chosen })}
            />
          )}
        </View>
      </Card>
      <RowGroup>
        {!!delivery?.families && (
          <FamilyReach title="Families" delivery={delivery} term={chosen.term} />
        )}
      </RowGroup>
    </>
  );
};

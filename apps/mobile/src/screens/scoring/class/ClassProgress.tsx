import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import type { Round } from '@/hooks/useRound';

interface ClassProgressProps {
  round: Round;
  submitted: number;
  total: number;
}

export const ClassProgress = ({ round, submitted, total }: ClassProgressProps) => {
  const navigation = useNavigation();
  const pdf = useDownload('getClassReportsPdf');
  const classId = round.schoolClass.id;
  const chosen = { frameworkId: round.framework.id, term: round.term.id };

  return (
    <Card>
      <Text variant="strong">{`${submitted} of ${total} submitted`}</Text>
      <ProgressBar
        value={submitted}
        max={total}
        label="Submitted"
        tone={submitted === total ? 'high' : 'action'}
      />
      <View className="-mx-1 -mb-2.5 -mt-1 flex-row flex-wrap justify-between gap-x-3">
        <Button
          title="Class summary"
          icon="stats-chart-outline"
          variant="plain"
          compact
          onPress={() => navigation.navigate('AssessmentSummary', { classId, ...chosen })}
        />
        {submitted > 0 && (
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
  );
};

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, ProgressBar, Text } from '@/components/ui';
import { formatFigure, type Report, TOP_LEVEL } from '@sprout/core';

interface ReportPageProps {
  report: Report;
}

export const ReportPage = ({ report: { id, term, domainScores, comment } }: ReportPageProps) => {
  const navigation = useNavigation();

  return (
    <>
      <Text role="heading" aria-level={3} variant="title">
        {term}
      </Text>
      {domainScores.map(({ domainId, name, avg }) => (
        <View key={domainId} className="gap-1">
          <View className="flex-row gap-2">
            <Text className="flex-1">{name}</Text>
            <Text variant="strong">{formatFigure(avg)}</Text>
          </View>
          <ProgressBar value={avg} max={TOP_LEVEL} label={name} />
        </View>
      ))}
      <Text variant="caption">{`Averages from 1 to ${TOP_LEVEL}.`}</Text>
      {!!comment.trim() && <Text selectable>{comment.trim()}</Text>}
      <Button
        compact
        variant="secondary"
        title="Read the report"
        label={`Read the report: ${term}`}
        onPress={() => navigation.navigate('Report', { reportId: id })}
      />
    </>
  );
};

import { View } from 'react-native';

import { Avatar, Card, Text } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import { longDay } from '@/utils/dates';
import type { ReportContent } from '@sprout/core';

import { Moment } from './Moment';

interface TeacherWordsProps {
  content: ReportContent;
}

/** The comment, and under it the moments that the teacher chose. */
export const TeacherWords = ({ content }: TeacherWordsProps) => {
  const { report, assessorName, date, moments = [] } = content;
  const comment = report.comment.trim();
  if (!comment && moments.length === 0) return null;

  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <Avatar name={assessorName.split(',')[0]} />
        <RowText title={`From ${assessorName}`} subtitle={longDay(date)} />
      </View>
      {!!comment && <Text selectable>{comment}</Text>}
      {moments.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-3">
          {moments.map(moment => (
            <Moment key={moment.id} moment={moment} />
          ))}
        </View>
      )}
    </Card>
  );
};

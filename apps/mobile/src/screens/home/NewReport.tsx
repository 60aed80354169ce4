import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { PrivateImage } from '@/components/photos/PrivateImage';
import { Badge, Button, Card, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { Report } from '@sprout/core';

interface NewReportProps {
  report: Report;
  /** Only the first of several has its photo, so that the others stay in view. */
  leads: boolean;
}

export const NewReport = ({ report: { id, term, comment }, leads }: NewReportProps) => {
  const navigation = useNavigation();
  // The whole report, so that it opens at once, and offline too.
  const content = useApiQuery('getReportContent', { id }).data;
  const photo = content?.moments?.flatMap(moment => moment.photoUrls)[0];
  const title = content
    ? `${content.child.name}’s ${term} report is here`
    : `The ${term} report is here`;

  return (
    <Card bare className="overflow-hidden rounded-xl">
      {leads && !!photo && (
        <PrivateImage photo={photo} size={800} className="aspect-[2/1] w-full bg-line" />
      )}
      <View className="gap-2.5 p-3.5">
        <View className="flex-row items-start gap-2">
          <Text role="heading" aria-level={2} variant="title" className="flex-1">
            {title}
          </Text>
          <Badge text="New" tone="action" />
        </View>
        {content?.trend.at(-1)?.extra && <Text variant="caption">{content.framework.name}</Text>}
        {!!comment.trim() && (
          <Text color="muted" numberOfLines={2}>
            {comment.trim()}
          </Text>
        )}
        <Button
          title="Read the report"
          label={`Read the report: ${title}`}
          onPress={() => navigation.navigate('Report', { reportId: id })}
        />
      </View>
    </Card>
  );
};

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Avatar, Card, type IconName, Text } from '@/components/ui';
import { RowText } from '@/components/ui/RowText';
import type { ObservationContent } from '@/services/sync/queue/draft';
import { recentDay } from '@/utils/dates';

interface ObservationCardProps {
  content: ObservationContent;
  icon: IconName;
  byline: string;
  /** At the top right: a badge or a button. */
  corner?: ReactNode;
  children?: ReactNode;
}

export const ObservationCard = ({
  content,
  icon,
  byline,
  corner,
  children,
}: ObservationCardProps) => (
  <Card>
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Avatar icon={icon} />
      <RowText
        title={content.observedOn ? recentDay(content.observedOn) : 'No date'}
        subtitle={byline}
      />
      {corner}
    </View>
    {!!content.text.trim() && <Text selectable>{content.text.trim()}</Text>}
    <PhotoStrip photos={content.photoUrls} />
    {children}
  </Card>
);

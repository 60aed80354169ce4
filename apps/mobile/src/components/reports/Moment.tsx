import { View } from 'react-native';

import { LeadPhoto } from '@/components/observations/LeadPhoto';
import { Badge, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { Observation } from '@sprout/core';

interface MomentProps {
  moment: Observation;
}

/** A note of more letters than this takes the card's whole width. */
const CAPTION = 110;

export const Moment = ({ moment: { text, photoUrls, observedOn, type } }: MomentProps) => {
  const [photo, ...more] = photoUrls;
  const narrow = photo !== undefined && text.length <= CAPTION;

  return (
    <View className={`gap-1 ${narrow ? 'shrink grow' : 'w-full'}`} style={narrow && textBasis(8.5)}>
      <LeadPhoto
        photos={photoUrls}
        label={`Photos of ${shortDay(observedOn)}`}
        className="aspect-[3/2] max-h-72 w-full rounded-xl bg-line"
      >
        {more.length > 0 && (
          <Badge text={`+${more.length}`} className="absolute bottom-2 right-2" />
        )}
      </LeadPhoto>
      {!!text.trim() && (
        <Text selectable variant={narrow ? 'caption' : 'body'} color="ink">
          {text.trim()}
        </Text>
      )}
      <Text variant="caption">{dotted(shortDay(observedOn), type === 'home' && 'At home')}</Text>
    </View>
  );
};

import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PrivateImage } from '@/components/photos/PrivateImage';
import { Badge, Icon, Text } from '@/components/ui';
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
  const [shown, setShown] = useState<number | null>(null);
  const [photo, ...more] = photoUrls;
  const narrow = photo !== undefined && text.length <= CAPTION;

  return (
    <View className={`gap-1 ${narrow ? 'shrink grow' : 'w-full'}`} style={narrow && textBasis(8.5)}>
      {photo !== undefined && (
        <Pressable
          role="button"
          aria-label={`Photos of ${shortDay(observedOn)}`}
          onPress={() => setShown(0)}
          className="active:opacity-60"
        >
          <PrivateImage
            photo={photo}
            size={800}
            className="aspect-[3/2] max-h-72 w-full rounded-xl bg-line"
            fallback={<Icon name="image-outline" size={24} />}
          />
          {more.length > 0 && (
            <Badge text={`+${more.length}`} className="absolute bottom-2 right-2" />
          )}
        </Pressable>
      )}
      {!!text.trim() && (
        <Text selectable variant={narrow ? 'caption' : 'body'} color="ink">
          {text.trim()}
        </Text>
      )}
      <Text variant="caption">{dotted(shortDay(observedOn), type === 'home' && 'At home')}</Text>
      {shown !== null && (
        <PhotoViewer
          photos={photoUrls}
          index={shown}
          onShow={setShown}
          onClose={() => setShown(null)}
        />
      )}
    </View>
  );
};

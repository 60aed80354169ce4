import { useState } from 'react';
import { Pressable } from 'react-native';

import { bylineOf } from '@/components/observations/wording';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PrivateImage } from '@/components/photos/PrivateImage';
import { Icon, Text } from '@/components/ui';
import { longDay } from '@/utils/dates';
import type { Observation } from '@sprout/core';

interface ObservationPageProps {
  observation: Observation;
}

export const ObservationPage = ({ observation }: ObservationPageProps) => {
  const { observedOn, text, photoUrls } = observation;
  const [lead, ...others] = photoUrls;
  const [shown, setShown] = useState<number | null>(null);

  return (
    <>
      <Text role="heading" aria-level={3} variant="title">
        {longDay(observedOn)}
      </Text>
      {!!lead && (
        <Pressable
          role="button"
          aria-label={`Photo from ${longDay(observedOn)}`}
          onPress={() => setShown(0)}
          className="active:opacity-60"
        >
          <PrivateImage
            photo={lead}
            size={800}
            contentFit="contain"
            className="aspect-[4/3] w-full rounded-xl bg-page"
            fallback={<Icon name="image-outline" size={32} />}
          />
        </Pressable>
      )}
      <PhotoStrip photos={others} label="More photos" />
      {!!text.trim() && <Text selectable>{text.trim()}</Text>}
      <Text variant="caption">{bylineOf(observation)}</Text>
      {shown !== null && (
        <PhotoViewer
          photos={photoUrls}
          index={shown}
          onShow={setShown}
          onClose={() => setShown(null)}
        />
      )}
    </>
  );
};

import { bylineOf } from '@/components/observations/wording';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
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

  return (
    <>
      <Text role="heading" aria-level={3} variant="title">
        {longDay(observedOn)}
      </Text>
      {!!lead && (
        <PrivateImage
          photo={lead}
          label={`Photo from ${longDay(observedOn)}`}
          contentFit="contain"
          className="aspect-[4/3] w-full rounded-xl bg-page"
          fallback={<Icon name="image-outline" size={32} />}
        />
      )}
      <PhotoStrip photos={others} label="More photos" />
      {!!text.trim() && <Text selectable>{text.trim()}</Text>}
      <Text variant="caption">{bylineOf(observation)}</Text>
    </>
  );
};

import { LeadPhoto } from '@/components/observations/LeadPhoto';
import { bylineOf } from '@/components/observations/wording';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Text } from '@/components/ui';
import { longDay } from '@/utils/dates';
import type { Observation } from '@sprout/core';

interface ObservationPageProps {
  observation: Observation;
}

export const ObservationPage = ({ observation }: ObservationPageProps) => {
  const { observedOn, text, photoUrls } = observation;

  return (
    <>
      <Text role="heading" aria-level={3} variant="title">
        {longDay(observedOn)}
      </Text>
      <LeadPhoto
        photos={photoUrls}
        label={`Photo from ${longDay(observedOn)}`}
        contentFit="contain"
        className="aspect-[4/3] w-full rounded-xl bg-page"
      />
      <PhotoStrip photos={photoUrls.slice(1)} label="More photos" />
      {!!text.trim() && <Text selectable>{text.trim()}</Text>}
      <Text variant="caption">{bylineOf(observation)}</Text>
    </>
  );
};

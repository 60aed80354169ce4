import { Controller } from 'react-hook-form';

import { Screen } from '@/components/common';
import { FormDate } from '@/components/common/FormDate';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, Card, FormField, IconButton, InlineMessage, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { type Child, LIMITS } from '@sprout/core';

import { IndicatorInput } from './IndicatorInput';
import { useObservationForm } from './useObservationForm';

interface ObservationFormProps {
  child: Child;
  draftId: string;
  /** Something has been entered, so there is a draft on the device. */
  started: boolean;
}

export const ObservationForm = ({ child, draftId, started }: ObservationFormProps) => {
  const today = useToday();
  const atHome = useMembership().role === 'parent';
  const { control, saving, notStored, save, discard } = useObservationForm(child, draftId, today);

  return (
    <Screen
      title={atHome ? 'Home observation' : 'Observation'}
      subtitle={child.name}
      action={
        started && (
          <IconButton icon="trash-outline" label="Discard draft" color="muted" onPress={discard} />
        )
      }
      footer={
        <>
          <InlineMessage
            text={notStored ? 'This device could not store it. Free some space, then save.' : null}
          />
          <Button title="Save" loading={saving} onPress={save} />
        </>
      }
    >
      <Card bare className="gap-4 rounded-xl p-3.5">
        <FormField
          control={control}
          name="text"
          label="Note"
          multiline
          placeholder="What did you see or hear?"
          hint={`${atHome ? 'The teachers' : 'The family'} can read it once you save.`}
        />
        <FormDate control={control} name="observedOn" label="Date" max={today} />
      </Card>
      <Controller
        control={control}
        name="photoUrls"
        render={({ field }) => (
          <Card title="Photos">
            <PhotoStrip photos={field.value} onChange={field.onChange} />
            <Text variant="caption">{`${field.value.length} of ${LIMITS.photos}`}</Text>
          </Card>
        )}
      />
      <Controller
        control={control}
        name="indicatorIds"
        render={({ field }) => (
          <IndicatorInput childId={child.id} linked={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
};

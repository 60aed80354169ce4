import { Controller } from 'react-hook-form';

import { Screen } from '@/components/common';
import { FormDate } from '@/components/common/FormDate';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import {
  Button,
  Card,
  CheckRow,
  FormField,
  IconButton,
  InlineMessage,
  Text,
} from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useToday } from '@/hooks/useToday';
import { LIMITS } from '@sprout/core';

import { ChildrenInput } from './ChildrenInput';
import { IndicatorInput } from './IndicatorInput';
import { type Subject, useObservationForm } from './useObservationForm';

interface ObservationFormProps {
  about: Subject;
  classId: string | undefined;
  /** Something has been entered, so there is a draft on the device. */
  started: boolean;
}

const readersOf = (childCount: number): string =>
  childCount > 1
    ? `Each of these ${childCount} children’s families will see this note and its photos.`
    : 'The family can read it once you save.';

export const ObservationForm = ({ about, classId, started }: ObservationFormProps) => {
  const today = useToday();
  const atHome = useCan('observation.writeHome');
  const { control, saving, childIds, setChildren, notStored, save, discard } = useObservationForm(
    about,
    today
  );

  return (
    <Screen
      title={atHome ? 'Home observation' : 'Observation'}
      subtitle={atHome ? about.label : undefined}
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
        {!atHome && (
          <ChildrenInput
            classId={classId}
            childIds={childIds}
            label={about.label}
            onChange={setChildren}
          />
        )}
        <FormField
          control={control}
          name="text"
          label="Note"
          multiline
          placeholder="What did you see or hear?"
          hint={
            atHome
              ? 'The teachers and the principal can read it once you save.'
              : readersOf(childIds.length)
          }
        />
        <FormDate control={control} name="observedOn" label="Date" max={today} />
        {atHome && (
          <Controller
            control={control}
            name="sharedWithFamily"
            render={({ field }) => (
              <CheckRow
                title="Share with other guardians"
                subtitle="Without this they see neither the note nor its photos. You can change it later."
                checked={field.value ?? false}
                onChange={field.onChange}
              />
            )}
          />
        )}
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
          <IndicatorInput childId={childIds[0]} linked={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
};

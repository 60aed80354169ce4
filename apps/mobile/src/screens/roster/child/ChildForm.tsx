import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Screen } from '@/components/common';
import { FormDate } from '@/components/common/FormDate';
import { Button, Card, FormField, InlineMessage, Segmented, SelectField } from '@/components/ui';
import { choicesOf, SEX_LABELS } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import type { Child } from '@sprout/core';

import { ChildPhotoInput } from './ChildPhotoInput';
import { ChildRemoval } from './ChildRemoval';
import { useChildForm } from './useChildForm';
import { classChoices } from '../captions';

interface ChildFormProps {
  /** The child to edit; without one, a child is added to `classId`. */
  child: Child | undefined;
  classId: string;
}

export const ChildForm = ({ child, classId }: ChildFormProps) => {
  const today = useToday();
  const classes = useClasses().all.filter(({ id, archived }) => !archived || id === child?.classId);
  const { control, saving, failure, save, saveAndAddAnother, leave } = useChildForm(
    child,
    classId,
    today
  );
  const name = useWatch({ control, name: 'name' });

  return (
    <Screen
      title={child ? 'Edit child' : 'New child'}
      footer={
        <>
          <InlineMessage text={failure} />
          <View className="flex-row flex-wrap gap-2.5">
            {!child && (
              <Button
                title="Save and add another"
                variant="secondary"
                disabled={saving}
                className="grow"
                onPress={saveAndAddAnother}
              />
            )}
            <Button title="Save" loading={saving} className="grow" onPress={save} />
          </View>
        </>
      }
    >
      <Card bare className="gap-4 rounded-xl p-3.5">
        <Controller
          control={control}
          name="photoUrl"
          render={({ field }) => (
            <ChildPhotoInput name={name} photoUrl={field.value} onChange={field.onChange} />
          )}
        />
        <FormField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormDate control={control} name="birthDate" label="Birth date" max={today} />
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <Segmented
              label="Sex"
              options={choicesOf(SEX_LABELS)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="classId"
          render={({ field, fieldState }) => (
            <SelectField
              label="Class"
              options={classChoices(classes)}
              value={field.value}
              onChange={field.onChange}
              hint={child && 'Records and guardians move with the child.'}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      {child && <ChildRemoval child={child} leave={leave} />}
    </Screen>
  );
};

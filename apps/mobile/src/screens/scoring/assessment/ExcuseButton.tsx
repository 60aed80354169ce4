import { useState } from 'react';

import { FormSheet } from '@/components/common';
import { Button, FormField, Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { operations } from '@sprout/core';

import type { Pupil } from './usePupils';

interface ExcuseButtonProps {
  pupil: Pupil;
}

const ExcuseSheet = ({ pupil, onClose }: ExcuseButtonProps & { onClose: () => void }) => {
  const { childId: id, termId, term } = pupil.target;
  const excuse = useApiWrite('excuseChild');
  const state = useSubmitForm(operations.excuseChild.input, { id, term: termId, reason: '' });
  const save = () =>
    state.submit(excuse.run, () => {
      toast(`Excused for ${term}`);
      onClose();
    });

  return (
    <FormSheet
      title={`Excuse ${pupil.name}`}
      saveTitle="Excuse"
      state={state}
      onSave={save}
      onClose={onClose}
    >
      <Text>
        {`No assessment will be owed for ${term}, and the class’s count leaves this child out. Any scores are kept.`}
      </Text>
      <FormField
        control={state.control}
        name="reason"
        label="Reason"
        hint="For staff alone, such as “Joined last week”."
        onSubmitEditing={save}
      />
    </FormSheet>
  );
};

export const ExcuseButton = ({ pupil }: ExcuseButtonProps) => {
  const [open, setOpen] = useState(false);
  const { stage = 'notStarted', counted = true } = pupil.owed ?? {};
  if (!counted || stage === 'submitted' || stage === 'excused') return null;

  return (
    <>
      <Button
        title="Excuse from this term"
        variant="plain"
        compact
        className="-mb-2.5 -ml-1 -mt-1.5 self-start"
        onPress={() => setOpen(true)}
      />
      {open && <ExcuseSheet pupil={pupil} onClose={() => setOpen(false)} />}
    </>
  );
};

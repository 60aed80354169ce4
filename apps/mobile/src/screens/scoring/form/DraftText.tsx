import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/ui';
import { noteField } from '@sprout/core';

interface DraftTextProps {
  label: string;
  hint: string;
  /** The draft's text when the field appears. */
  initial: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

const schema = z.object({ text: noteField });

/** A note or comment that goes into the draft as it is typed, so there is nothing to save. */
export const DraftText = ({ initial, onChange, ...field }: DraftTextProps) => {
  const { control, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: initial },
    mode: 'onChange',
  });

  useEffect(() => {
    let last = initial;
    return subscribe({
      formState: { values: true },
      callback: ({ values: { text } }) => {
        if (text !== last && noteField.safeParse(text).success) onChange((last = text));
      },
    });
  }, [subscribe, onChange, initial]);

  return <FormField control={control} name="text" multiline {...field} />;
};

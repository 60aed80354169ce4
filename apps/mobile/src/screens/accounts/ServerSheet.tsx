import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormField } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { setServer } from '@/services/session';
import { useSession } from '@/store/session';

const schema = z.object({ server: z.string() });

interface ServerSheetProps {
  onClose: () => void;
}

export const ServerSheet = ({ onClose }: ServerSheetProps) => {
  const state = useSubmitForm(schema, { server: useSession(session => session.server) });
  const save = () => state.submit(async ({ server }) => setServer(server), onClose);

  return (
    <FormSheet title="Server" state={state} onSave={save} onClose={onClose}>
      <FormField
        control={state.control}
        name="server"
        label="Server address"
        hint="Your kindergarten gives you this. Leave it empty to use the default."
        placeholder="https://sprout.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
    </FormSheet>
  );
};

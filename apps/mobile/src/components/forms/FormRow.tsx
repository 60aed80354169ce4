import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, IconButton, ListRow } from '@/components/ui';
import { AGE_BAND_LABELS } from '@/config/labels';
import { dotted } from '@/utils/wording';
import { groupsOf } from '@sprout/core';

import { FormMenu } from './FormMenu';
import { type AnyForm, kindOf, sizeText } from './kinds';

export interface RowAction {
  title: string;
  onPress: () => void;
}

interface FormRowProps {
  form: AnyForm;
  action?: RowAction;
}

export const FormRow = ({ form, action }: FormRowProps) => {
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const kind = kindOf(form);
  const band = 'ageBand' in form && form.ageBand && AGE_BAND_LABELS[form.ageBand];

  return (
    <>
      <ListRow
        title={form.name}
        subtitle={dotted(band, sizeText(kind, groupsOf(form)))}
        onPress={() => navigation.navigate('FormEditor', { kind, id: form.id })}
        actions={
          <>
            {action && (
              <Button
                {...action}
                compact
                variant="secondary"
                label={`${action.title} ${form.name}`}
                className="ml-2"
              />
            )}
            <IconButton
              icon="ellipsis-vertical"
              label={`More for ${form.name}`}
              color="muted"
              size={20}
              onPress={() => setMenuOpen(true)}
            />
          </>
        }
      />
      {menuOpen && <FormMenu form={form} onClose={() => setMenuOpen(false)} />}
    </>
  );
};

import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow, type IconName, ListRow, RowGroup, Sheet } from '@/components/ui';
import { useFormActions } from '@/hooks/useForms';
import type { TemplateKind } from '@sprout/core';

import { type AnyForm, kindOf, TEMPLATE_KIND_LABELS } from './kinds';

interface FormMenuProps {
  form: AnyForm;
  onClose: () => void;
}

export const FormMenu = ({ form, onClose }: FormMenuProps) => {
  const navigation = useNavigation();
  const { busy, exportAs, toggleArchived } = useFormActions(form);
  const other = 'kind' in form && (form.kind === 'inspection' ? 'selfcheck' : 'inspection');

  const open = (params: { id?: string; copyOf?: string; templateKind?: TemplateKind }) => () => {
    onClose();
    navigation.navigate('FormEditor', { kind: kindOf(form), ...params });
  };
  const button = (title: string, icon: IconName, act: () => Promise<unknown>) => (
    <Button
      {...{ title, icon }}
      variant="secondary"
      disabled={busy}
      onPress={() => void act().then(onClose)}
    />
  );

  return (
    <Sheet visible title={form.name} onClose={onClose}>
      <RowGroup>
        <ListRow icon="create-outline" title="Edit" onPress={open({ id: form.id })} />
        <ListRow icon="copy-outline" title="Make a copy" onPress={open({ copyOf: form.id })} />
        {other && (
          <ListRow
            icon="git-compare-outline"
            title={`Copy as ${TEMPLATE_KIND_LABELS[other].toLowerCase()}`}
            subtitle="The two can then be compared item by item"
            onPress={open({ copyOf: form.id, templateKind: other })}
          />
        )}
      </RowGroup>
      <ButtonRow>
        {button('Export XLSX', 'share-outline', () => exportAs('xlsx'))}
        {button('Export CSV', 'share-outline', () => exportAs('csv'))}
      </ButtonRow>
      {button(form.archived ? 'Restore' : 'Archive', 'archive-outline', toggleArchived)}
    </Sheet>
  );
};

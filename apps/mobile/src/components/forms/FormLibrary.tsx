import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState, QueryView } from '@/components/common';
import { Button, ButtonRow, RowGroup, Titled } from '@/components/ui';
import { useForms } from '@/hooks/useForms';
import { FORM_WORDS, type FormKind } from '@sprout/core';

import { FormRow, type RowAction } from './FormRow';
import type { AnyForm } from './kinds';

interface FormLibraryProps {
  kind: FormKind;
  /** The headings under which the forms in use are listed. */
  sections: { title: string; holds: (form: AnyForm) => boolean }[];
  actionFor?: (form: AnyForm) => RowAction | undefined;
}

/** A kindergarten's forms of one kind, with the ways to add one and the archive. */
export const FormLibrary = ({ kind, sections, actionFor }: FormLibraryProps) => {
  const navigation = useNavigation();
  const query = useForms(kind);
  const [archiveOpen, setArchiveOpen] = useState(false);
  const word = FORM_WORDS[kind].form;

  const section = (title: string, forms: AnyForm[]) =>
    forms.length > 0 && (
      <Titled key={title} title={title}>
        <RowGroup>
          {forms.map(form => (
            <FormRow
              key={form.id}
              form={form}
              action={form.archived ? undefined : actionFor?.(form)}
            />
          ))}
        </RowGroup>
      </Titled>
    );

  return (
    <QueryView query={query}>
      {forms => {
        const inUse = forms.filter(form => !form.archived);
        const archived = forms.filter(form => form.archived);
        return (
          <>
            {inUse.length === 0 && (
              <EmptyState
                icon="list-outline"
                title={`No ${word} in use`}
                message="Write one, import a spreadsheet or restore one from the archive."
              />
            )}
            {sections.map(({ title, holds }) => section(title, inUse.filter(holds)))}
            <ButtonRow>
              <Button
                title={`New ${word}`}
                icon="add"
                variant="secondary"
                onPress={() => navigation.navigate('FormEditor', { kind })}
              />
              <Button
                title="Import"
                icon="document-attach-outline"
                variant="secondary"
                onPress={() => navigation.navigate('FormEditor', { kind, start: 'import' })}
              />
            </ButtonRow>
            {archived.length > 0 && (
              <Button
                title={archiveOpen ? 'Hide archived' : `Show archived (${archived.length})`}
                variant="plain"
                compact
                onPress={() => setArchiveOpen(!archiveOpen)}
              />
            )}
            {archiveOpen && section('Archived', archived)}
          </>
        );
      }}
    </QueryView>
  );
};

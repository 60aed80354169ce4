import { useState } from 'react';

import { QueryView, Screen } from '@/components/common';
import { type AnyForm, FORM_OPERATIONS } from '@/components/forms/kinds';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';
import { isRefusal } from '@/utils/failure';
import { FORM_WORDS, templateKindField } from '@sprout/core';

import { FormEditor } from './editor/FormEditor';
import { useKeptEdit } from './editor/useKeptEdit';

export const FormEditorScreen = ({ route: { params } }: RouteProps<'FormEditor'>) => {
  const kind = params.kind === 'framework' ? 'framework' : 'template';
  const sourceId = params.id ?? params.copyOf;
  const query = useApiQuery(FORM_OPERATIONS[kind].get, sourceId ? { id: sourceId } : null);
  const title = `${params.id ? 'Edit' : 'New'} ${FORM_WORDS[kind].form}`;
  const kept = useKeptEdit([kind, params.id, params.copyOf, params.templateKind].join(' '));

  // Editing starts from the server's latest, and no later refresh may disturb it.
  const [source, setSource] = useState<AnyForm>();
  if (!source && query.data && !query.isFetching && !isRefusal(query.error)) setSource(query.data);

  if (!kept || (sourceId && !source)) {
    return (
      <Screen title={title}>
        <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <FormEditor
      key={kept.found ? 'restored' : 'fresh'}
      {...{ kind, title, kept }}
      {...(params.id ? { stored: source } : { original: source })}
      templateKind={templateKindField.safeParse(params.templateKind).data}
      importFirst={params.start === 'import'}
    />
  );
};

import { useWatch } from 'react-hook-form';

import { Screen } from '@/components/common';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FormField,
  IconButton,
  InlineMessage,
  ListRow,
} from '@/components/ui';
import type { Resource } from '@sprout/core';

import { useCategories } from './useCategories';
import { useResourceForm } from './useResourceForm';

const TAGS_HINT =
  'Plain text, with simple tags if you like: <b>bold</b>, <i>italic</i>, <h2>heading</h2>, <ul><li>list</li></ul>, <a href="…">link</a>.';

interface ResourceFormProps {
  /** The resource to edit; without one, a resource is added. */
  resource: Resource | undefined;
}

export const ResourceForm = ({ resource }: ResourceFormProps) => {
  const { form, control, saving, failure, attach, uploading, uploadFailure, save } =
    useResourceForm(resource);
  const [category, file] = useWatch({ control, name: ['category', 'file'] });
  const categories = useCategories();

  return (
    <Screen
      title={resource ? 'Edit resource' : 'New resource'}
      subtitle="For everyone in the kindergarten"
      footer={
        <>
          <InlineMessage text={failure} />
          <Button title="Save" loading={saving} disabled={uploading} onPress={save} />
        </>
      }
    >
      <Card bare className="gap-4 rounded-xl p-3.5">
        <FormField control={control} name="title" label="Title" />
        <FormField control={control} name="category" label="Category" />
        {categories.length > 0 && (
          <ChipRow>
            {categories.map(name => (
              <Chip
                key={name}
                title={name}
                selected={name === category}
                onPress={() =>
                  form.setValue('category', name, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipRow>
        )}
        <FormField
          control={control}
          name="body"
          label="Text"
          multiline
          hint={TAGS_HINT}
          style={{ minHeight: 200 }}
        />
      </Card>
      <Card title="Attachment">
        {file ? (
          <ListRow
            icon="document-attach-outline"
            title={file.name}
            actions={
              <IconButton
                icon="close"
                label="Remove attachment"
                color="muted"
                onPress={() => form.setValue('file', null, { shouldDirty: true })}
              />
            }
          />
        ) : (
          <Button
            compact
            variant="secondary"
            icon="attach"
            title="Attach a file"
            loading={uploading}
            onPress={attach}
          />
        )}
        <InlineMessage text={uploadFailure} />
      </Card>
    </Screen>
  );
};

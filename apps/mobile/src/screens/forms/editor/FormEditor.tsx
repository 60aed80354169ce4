import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Screen } from '@/components/common';
import { sizeText, TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import { Button, InlineMessage, Text, Titled } from '@/components/ui';
import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';
import { confirmDiscard } from '@/store/overlays';
import { dotted } from '@/utils/wording';
import { FORM_WORDS, type FormGroup, itemCountOf, LIMITS } from '@sprout/core';

import { DetailsFields } from './DetailsFields';
import { GroupSheet } from './GroupSheet';
import { ImportSheet } from './ImportSheet';
import { ItemSheet } from './ItemSheet';
import { OutlineActions } from './OutlineActions';
import { type OpenSheet, OutlineLine } from './OutlineLine';
import { outlineLines } from './outlineLines';
import { StarterOffer } from './StarterOffer';
import { type EditorStart, useFormEditor } from './useFormEditor';
import { WordingSheet } from './WordingSheet';

interface FormEditorProps extends EditorStart {
  title: string;
  importFirst: boolean;
}

/** The one editor of frameworks and quality templates. */
export const FormEditor = ({ title, importFirst, ...start }: FormEditorProps) => {
  const { kind, stored, kept } = start;
  const [sheet, setSheet] = useState<OpenSheet | null>(importFirst ? { type: 'import' } : null);
  const [imports, setImports] = useState(0);
  const [reordering, setReordering] = useState(false);
  const { details, groups, setGroups, save, saving, problem } = useFormEditor(start);
  const lines = useMemo(() => outlineLines(groups), [groups]);
  const full = itemCountOf(groups) >= LIMITS.formItems;
  const onClose = () => setSheet(null);
  const sheetProps = { kind, groups, onChange: setGroups, onClose };

  const takeImport = (imported: FormGroup[], fileName: string) => {
    setGroups(imported);
    setImports(imports + 1);
    if (details.getValues('name') === '') {
      details.setValue('name', fileName.replace(/\.\w+$/, ''), { shouldValidate: true });
    }
    onClose();
  };

  const startOver = async () => {
    if (await confirmDiscard()) kept.startOver();
  };

  const header = (
    <View className="gap-3 pb-2">
      {kept.found && (
        <InlineMessage
          tone="mid"
          text="These are your changes from last time. Save to finish."
          action={<Button title="Start over" variant="plain" compact onPress={startOver} />}
        />
      )}
      {stored && (
        <InlineMessage
          tone="action"
          text={`Changed content is saved as version ${stored.version + 1}. Existing ${kind === 'framework' ? 'assessments' : 'records'} and drafts keep the version that they were started on.`}
        />
      )}
      <StarterOffer {...{ kind, groups, details }} onChange={setGroups} />
      <DetailsFields
        kind={kind}
        form={details}
        storedId={stored?.id}
        onEditWording={() => setSheet({ type: 'wording' })}
      />
      <Text variant="caption" className="px-1">
        Not a validated instrument: the starters are drafts to adapt to your curriculum and local
        rules.
      </Text>
      <Titled title={groups.length > 0 ? sizeText(kind, groups) : `${FORM_WORDS[kind].group}s`} />
    </View>
  );

  return (
    <Screen
      title={title}
      subtitle={
        stored &&
        dotted(
          'kind' in stored && TEMPLATE_KIND_LABELS[stored.kind],
          `Version ${stored.version}`,
          stored.archived && 'Archived'
        )
      }
      scroll={false}
      action={
        itemCountOf(groups) > 1 && (
          <Button
            title={reordering ? 'Done' : 'Reorder'}
            label={reordering ? 'Done reordering' : 'Reorder'}
            variant="plain"
            compact
            onPress={() => setReordering(!reordering)}
          />
        )
      }
      footer={
        <>
          <InlineMessage text={problem} />
          <Button title="Save" loading={saving} onPress={() => void save()} />
        </>
      }
    >
      <FlatList
        // An import starts the list afresh, from its top.
        key={imports}
        style={{ pointerEvents: saving ? 'none' : 'auto' }}
        data={lines}
        renderItem={({ item: { key, ...line } }) => (
          <OutlineLine
            key={key}
            {...line}
            {...{ kind, reordering, full, setGroups }}
            onOpen={setSheet}
          />
        )}
        initialNumToRender={20}
        windowSize={9}
        // Android would detach the Name field, and close the keyboard, as the list shrinks.
        removeClippedSubviews={false}
        {...FIELD_SCROLLING}
        tabIndex={0}
        contentContainerClassName="px-4 pb-6 pt-1"
        ListHeaderComponent={header}
        ListFooterComponent={
          reordering ? null : <OutlineActions {...{ kind, groups }} onOpen={setSheet} />
        }
      />
      {sheet?.type === 'group' && (
        <GroupSheet {...sheetProps} group={groups.find(group => group.id === sheet.groupId)} />
      )}
      {sheet?.type === 'item' && (
        <ItemSheet {...sheetProps} groupId={sheet.groupId} item={sheet.item} />
      )}
      {sheet?.type === 'wording' && <WordingSheet {...{ kind, details, onClose }} />}
      {sheet?.type === 'import' && (
        <ImportSheet {...{ kind, onClose }} current={groups} onUse={takeImport} />
      )}
    </Screen>
  );
};

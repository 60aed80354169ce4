import { sizeText } from '@/components/forms/kinds';
import { InlineMessage, RowGroup, Text, Titled } from '@/components/ui';
import { countOf } from '@/utils/wording';
import { FORM_WORDS, type FormGroup, type FormKind, itemCountOf } from '@sprout/core';

import { ItemRow } from './ItemRow';

interface ImportPreviewProps {
  kind: FormKind;
  groups: FormGroup[];
  /** What the import would replace. */
  current: FormGroup[];
}

/** Shared among the groups. The editor, which draws only what is in view, then shows them all. */
const PREVIEWED_ITEMS = 60;

export const ImportPreview = ({ kind, groups, current }: ImportPreviewProps) => {
  const currentIds = new Set(current.flatMap(group => group.items.map(item => item.id)));
  const kept = groups.flatMap(group => group.items).filter(item => currentIds.has(item.id)).length;
  const shown = Math.ceil(PREVIEWED_ITEMS / groups.length);
  const removed = currentIds.size - kept;

  return (
    <>
      <InlineMessage tone="high" text={sizeText(kind, groups)} />
      {currentIds.size > 0 && (
        <InlineMessage
          tone={removed > 0 ? 'mid' : 'action'}
          text={`${countOf(kept, FORM_WORDS[kind].item)} kept, ${itemCountOf(groups) - kept} new, ${removed} removed. Only those with the same wording stay comparable with earlier records.`}
        />
      )}
      {groups.map(group => (
        <Titled key={group.id} title={group.name}>
          <RowGroup>
            {group.items.slice(0, shown).map(item => (
              <ItemRow key={item.id} item={item} />
            ))}
            {group.items.length > shown && (
              <Text variant="caption" className="py-3">
                And {group.items.length - shown} more
              </Text>
            )}
          </RowGroup>
        </Titled>
      ))}
    </>
  );
};

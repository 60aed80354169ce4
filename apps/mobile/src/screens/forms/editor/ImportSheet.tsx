import { FORM_OPERATIONS, sizeText } from '@/components/forms/kinds';
import { ImportButtons } from '@/components/import/ImportButtons';
import { ImportExample } from '@/components/import/ImportExample';
import { ImportReview } from '@/components/import/ImportReview';
import { useImport } from '@/components/import/useImport';
import { leftOutText } from '@/components/import/wording';
import { Button, InlineMessage, Sheet } from '@/components/ui';
import { countOf, dotted } from '@/utils/wording';
import {
  FORM_COLUMNS,
  FORM_WORDS,
  type FormGroup,
  type FormKind,
  groupsOf,
  itemCountOf,
} from '@sprout/core';

import { ImportedItems } from './ImportedItems';
import { keepingIds } from './outline';

interface ImportSheetProps {
  kind: FormKind;
  /** What the import would replace. */
  current: FormGroup[];
  onUse: (groups: FormGroup[], fileName: string) => void;
  onClose: () => void;
}

const EXAMPLES = {
  framework: { Domain: 'Health', Indicator: 'Hops on one foot', Guidance: 'Watch outdoors' },
  template: {
    Dimension: 'Safety',
    Item: 'Exits are clear',
    'Max score': '5',
    Guidance: 'Walk each route',
  },
};

const Changes = ({
  kind,
  groups,
  current,
}: Pick<ImportSheetProps, 'kind' | 'current'> & { groups: FormGroup[] }) => {
  const currentIds = new Set(current.flatMap(group => group.items.map(item => item.id)));
  const kept = groups.flatMap(group => group.items).filter(item => currentIds.has(item.id)).length;
  const removed = currentIds.size - kept;

  return (
    <InlineMessage
      tone={removed > 0 ? 'mid' : 'action'}
      text={`${countOf(kept, FORM_WORDS[kind].item)} kept, ${itemCountOf(groups) - kept} new, ${removed} removed. Only those with the same wording stay comparable with earlier records.`}
    />
  );
};

export const ImportSheet = ({ kind, current, onUse, onClose }: ImportSheetProps) => {
  const file = useImport(FORM_OPERATIONS[kind].import);
  const { fileName, preview } = file;
  const groups = preview ? keepingIds(groupsOf(preview), current) : [];
  const { item } = FORM_WORDS[kind];

  return (
    <Sheet
      visible
      title={fileName ?? 'Import a spreadsheet'}
      onClose={onClose}
      footer={
        <ImportButtons file={file}>
          <Button
            title={`${current.length > 0 ? 'Replace' : 'Use these'} ${item}s`}
            disabled={!file.settled}
            onPress={() => onUse(groups, fileName ?? '')}
          />
        </ImportButtons>
      }
    >
      {fileName === undefined ? (
        <ImportExample
          text={`Choose an XLSX or CSV file with one ${item} on each row, like this.`}
          row={EXAMPLES[kind]}
        />
      ) : (
        <ImportReview file={file} roles={FORM_COLUMNS[kind]}>
          <InlineMessage
            tone="high"
            text={dotted(sizeText(kind, groups), preview && leftOutText(preview))}
          />
          {current.length > 0 && <Changes {...{ kind, groups, current }} />}
        </ImportReview>
      )}
      {preview?.versions.length === 0 && <ImportedItems groups={groups} />}
    </Sheet>
  );
};

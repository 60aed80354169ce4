import { Button, ButtonRow, Sheet } from '@/components/ui';
import { FORM_WORDS, type FormGroup, type FormKind } from '@sprout/core';

import { ImportHelp } from './ImportHelp';
import { ImportPreview } from './ImportPreview';
import { ImportProblems } from './ImportProblems';
import { keepingIds } from './outline';
import { useFormImport } from './useFormImport';

interface ImportSheetProps {
  kind: FormKind;
  current: FormGroup[];
  onUse: (groups: FormGroup[], fileName: string) => void;
  onClose: () => void;
}

export const ImportSheet = ({ kind, current, onUse, onClose }: ImportSheetProps) => {
  const { choose, busy, reading } = useFormImport(kind);
  const groups = reading && 'groups' in reading && keepingIds(reading.groups, current);

  return (
    <Sheet
      visible
      title={reading?.fileName ?? 'Import a spreadsheet'}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            title={reading ? 'Choose another' : 'Choose a file'}
            variant={groups ? 'secondary' : 'primary'}
            loading={busy}
            onPress={() => void choose()}
          />
          {groups && (
            <Button
              title={`${current.length > 0 ? 'Replace' : 'Use these'} ${FORM_WORDS[kind].item}s`}
              disabled={busy}
              onPress={() => onUse(groups, reading.fileName)}
            />
          )}
        </ButtonRow>
      }
    >
      {reading && 'error' in reading && <ImportProblems error={reading.error} />}
      {groups ? <ImportPreview {...{ kind, groups, current }} /> : <ImportHelp kind={kind} />}
    </Sheet>
  );
};

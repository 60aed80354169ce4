import { useState } from 'react';

import { EmptyState, Screen } from '@/components/common';
import { ImportButtons } from '@/components/import/ImportButtons';
import { ImportExample } from '@/components/import/ImportExample';
import { ImportReview } from '@/components/import/ImportReview';
import { SlipsSheet } from '@/components/roster/SlipsSheet';
import { Button, ButtonRow, InlineMessage, Titled } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';
import { useDownload } from '@/hooks/useDownload';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { countOf } from '@/utils/wording';
import { ROSTER_COLUMNS } from '@sprout/core';

import { IntakeCard } from './roster/IntakeCard';
import { RosterSummary } from './roster/RosterSummary';
import { useRosterImport } from './roster/useRosterImport';

const TITLE = 'Import the roster';
const EXAMPLE = { Name: 'Ada Moss', 'Birth date': '2022-03-01', Sex: 'F', Class: 'Sunflower' };

const Export = () => {
  const { kindergartenId } = useMembership();
  const download = useDownload('exportChildren');
  if (!useClasses().all.some(each => each.childCount > 0)) return null;

  return (
    <Titled title="The present roster">
      <ButtonRow>
        {(['xlsx', 'csv'] as const).map(format => (
          <Button
            key={format}
            title={`Export ${format.toUpperCase()}`}
            icon="share-outline"
            variant="secondary"
            disabled={download.busy}
            onPress={() => download.run({ kindergartenId, format })}
          />
        ))}
      </ButtonRow>
    </Titled>
  );
};

const Added = ({ count, onDone }: { count: number; onDone: () => void }) => {
  const [inviting, setInviting] = useState(false);

  return (
    <Screen
      title={TITLE}
      footer={
        <ButtonRow>
          <Button title="See the classes" variant="secondary" onPress={onDone} />
          <Button title="Invite families" onPress={() => setInviting(true)} />
        </ButtonRow>
      }
    >
      <EmptyState
        icon="checkmark-circle-outline"
        title={`${countOf(count, 'child is', 'children are')} on the roster`}
        message="Next, print an invitation for each family."
      />
      {inviting && <SlipsSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
};

export const RosterImportScreen = ({ navigation }: RouteProps<'RosterImport'>) => {
  const { file, intakes, change, ready, add, adding, failure, added } = useRosterImport();
  const count = intakes.flatMap(intake => intake.children).length;
  if (added !== undefined)
    return <Added count={added} onDone={() => navigation.popTo('Classes')} />;

  return (
    <Screen
      title={TITLE}
      subtitle={file.fileName}
      footer={
        <>
          <InlineMessage text={failure} />
          {intakes.some(intake => !intake.target) && (
            <InlineMessage
              tone="mid"
              text="Some children have no class yet. Choose one for them."
            />
          )}
          <ImportButtons file={file}>
            <Button
              title={`Add ${countOf(count, 'child', 'children')}`}
              disabled={!ready || count === 0}
              loading={adding}
              onPress={add}
            />
          </ImportButtons>
        </>
      }
    >
      {file.fileName === undefined ? (
        <>
          <ImportExample
            text="Choose an XLSX or CSV file with one child on each row, like this. Only these four things are stored."
            row={EXAMPLE}
          />
          <Export />
        </>
      ) : (
        <ImportReview file={file} roles={ROSTER_COLUMNS}>
          {file.preview && <RosterSummary preview={file.preview} />}
          {intakes.map(intake => (
            <IntakeCard
              key={intake.className}
              intake={intake}
              onChange={changes => change(intake.className, changes)}
            />
          ))}
        </ImportReview>
      )}
    </Screen>
  );
};

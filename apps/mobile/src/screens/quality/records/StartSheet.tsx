import { useState } from 'react';

import { QueryView } from '@/components/common';
import { Badge, Chip, ChipRow, ListRow, RowGroup, Sheet, Text, Titled } from '@/components/ui';
import { useClasses } from '@/hooks/useClasses';
import type { TemplateKind } from '@sprout/core';

import { useTemplates } from '../useTemplates';
import { useStartRecord } from './useStartRecord';

interface StartSheetProps {
  kind: TemplateKind;
  /** Chosen at first, if it is of this kind and in use. */
  templateId?: string;
  /** Offers this class alone. */
  classId?: string;
  hintFor?: (templateId: string, classId: string) => string | undefined;
  onClose: () => void;
}

const TITLES: Record<TemplateKind, string> = {
  inspection: 'Start an inspection',
  selfcheck: 'Start a self-check',
};

/** One tap on a class opens the form. Everything it shows is kept on the device. */
export const StartSheet = ({ kind, templateId, classId, hintFor, onClose }: StartSheetProps) => {
  const templates = useTemplates();
  const classes = useClasses();
  const { draftOf, start } = useStartRecord();
  const [wanted, setWanted] = useState(templateId);
  const choices = templates.inUse(kind);
  const chosen = choices.find(({ id }) => id === wanted) ?? choices[0];
  const rooms = classes.open.filter(({ id }) => !classId || id === classId);

  const classRows = (id: string) => (
    <RowGroup>
      {rooms.map(room => (
        <ListRow
          key={room.id}
          title={room.name}
          subtitle={hintFor?.(id, room.id)}
          trailing={draftOf(id, room.id) && <Badge text="Continue draft" tone="mid" />}
          onPress={() => {
            onClose();
            start(id, room.id);
          }}
        />
      ))}
    </RowGroup>
  );

  return (
    <Sheet visible title={TITLES[kind]} onClose={onClose}>
      <QueryView query={templates.query}>
        {() =>
          chosen ? (
            <>
              <ChipRow>
                {choices.map(({ id, name }) => (
                  <Chip
                    key={id}
                    title={name}
                    selected={id === chosen.id}
                    onPress={() => setWanted(id)}
                  />
                ))}
              </ChipRow>
              <Titled title="Choose the class">
                <QueryView query={classes.query}>
                  {() =>
                    rooms.length > 0 ? (
                      classRows(chosen.id)
                    ) : (
                      <Text color="muted">
                        No class is open. A principal adds or restores one from Home, under Classes.
                      </Text>
                    )
                  }
                </QueryView>
              </Titled>
            </>
          ) : (
            <Text color="muted">
              No checklist of this kind is in use. A principal adds one under Checklists.
            </Text>
          )
        }
      </QueryView>
    </Sheet>
  );
};

import { useState } from 'react';

import { QueryView } from '@/components/common';
import { usePlaces } from '@/components/quality/usePlaces';
import { dueMarker, type Marker } from '@/components/quality/wording';
import { Badge, Chip, ChipRow, ListRow, RowGroup, Sheet, Text, Titled } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { QualityTemplate, TemplateKind } from '@sprout/core';

import { useTemplates } from '../useTemplates';
import { useStartRecord } from './useStartRecord';

interface StartSheetProps {
  kind: TemplateKind;
  /** Chosen at first, if it is of this kind and in use. */
  templateId?: string;
  /** Offers this class or area alone. */
  classId?: string;
  hintFor?: (templateId: string, classId: string) => string | undefined;
  onClose: () => void;
}

const TITLES: Record<TemplateKind, string> = {
  inspection: 'Start an inspection',
  selfcheck: 'Start a self-check',
};

/** One tap on a place opens the form. Everything it shows is kept on the device. */
export const StartSheet = ({ kind, templateId, classId, hintFor, onClose }: StartSheetProps) => {
  const templates = useTemplates();
  const places = usePlaces();
  const today = useToday();
  const { openOn, start } = useStartRecord();
  const [wanted, setWanted] = useState(templateId);
  const placesFor = (template: QualityTemplate) =>
    places.openFor(template).filter(({ id }) => !classId || id === classId);
  const inUse = templates.inUse(kind);
  const usable = inUse.filter(template => placesFor(template).length > 0);
  const choices = usable.length > 0 ? usable : inUse;
  // Opening on the check that is due mentions it, whichever the user came to start.
  const isDue = (template: QualityTemplate) =>
    placesFor(template).some(({ id }) => openOn(template.id, id).due);
  const chosen = choices.find(({ id }) => id === wanted) ?? choices.find(isDue) ?? choices[0];

  const markerOf = (id: string, placeId: string): Marker | undefined => {
    const { own, colleagues, due } = openOn(id, placeId);
    if (own) return { text: 'Continue draft', tone: 'mid' };
    if (due?.dueOn) return dueMarker(due.dueOn, today);
    return colleagues && { text: 'A colleague has begun', tone: 'action' };
  };

  const placeRows = (template: QualityTemplate) => (
    <RowGroup>
      {placesFor(template).map(({ id, name }) => {
        const marker = markerOf(template.id, id);
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={hintFor?.(template.id, id)}
            trailing={marker && <Badge {...marker} />}
            onPress={() => {
              onClose();
              start(template.id, id);
            }}
          />
        );
      })}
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
              <Titled title={chosen.areaIds.length > 0 ? 'Choose the area' : 'Choose the class'}>
                <QueryView query={places.query}>
                  {() =>
                    usable.length > 0 ? (
                      placeRows(chosen)
                    ) : (
                      <Text color="muted">
                        No open class or area uses this checklist. A principal adds classes from
                        Home, and chooses a checklist’s areas in its editor.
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

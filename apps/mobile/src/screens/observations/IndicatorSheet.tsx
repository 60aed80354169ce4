import { useState } from 'react';

import { Button, CheckRow, RowGroup, SelectField, Sheet, Titled } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import type { Framework } from '@sprout/core';

interface IndicatorSheetProps {
  frameworks: Framework[];
  linked: readonly string[];
  onChange: (indicatorIds: string[]) => void;
  onClose: () => void;
}

export const IndicatorSheet = ({ frameworks, linked, onChange, onClose }: IndicatorSheetProps) => {
  const [chosenId, setChosenId] = useState<string>();
  const framework = frameworks.find(({ id }) => id === chosenId) ?? frameworks[0];

  return (
    <Sheet
      visible
      title="Link indicators"
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      {frameworks.length > 1 && (
        <SelectField
          label="Framework"
          options={namedChoices(frameworks)}
          value={framework?.id}
          onChange={setChosenId}
        />
      )}
      {framework?.domains.map(domain => (
        <Titled key={domain.id} title={domain.name}>
          <RowGroup>
            {domain.indicators.map(({ id, text }) => (
              <CheckRow
                key={id}
                title={text}
                checked={linked.includes(id)}
                onChange={on =>
                  onChange(on ? [...linked, id] : linked.filter(other => other !== id))
                }
              />
            ))}
          </RowGroup>
        </Titled>
      ))}
    </Sheet>
  );
};

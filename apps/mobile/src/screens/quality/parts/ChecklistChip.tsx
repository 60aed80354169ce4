import { TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import { SelectChip } from '@/components/ui';
import { countOf, dotted } from '@/utils/wording';
import type { QualityDashboard } from '@sprout/core';

interface ChecklistChipProps {
  checklists: QualityDashboard['checklists'] | undefined;
  value: string | undefined;
  onChange: (templateId: string) => void;
}

export const ChecklistChip = ({ checklists = [], value, onChange }: ChecklistChipProps) =>
  checklists.length > 0 && (
    <SelectChip
      label="Checklist"
      selected
      options={checklists.map(({ id, name, kind, records }) => ({
        value: id,
        label: name,
        hint: dotted(TEMPLATE_KIND_LABELS[kind], countOf(records, 'record')),
      }))}
      {...{ value, onChange }}
    />
  );

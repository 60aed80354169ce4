import { SelectChip } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import type { Term } from '@sprout/core';

interface TermPickerProps {
  terms: Term[];
  term: Term;
  onChange: (termId: string) => void;
}

export const TermPicker = ({ terms, term, onChange }: TermPickerProps) => (
  <SelectChip
    label="Term"
    options={namedChoices(terms).reverse()}
    value={term.id}
    onChange={onChange}
  />
);

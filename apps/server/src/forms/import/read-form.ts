import { randomUUID } from 'node:crypto';

import {
  FORM_WORDS,
  type FormColumn,
  type FormGroup,
  type FormItem,
  type FormKind,
  formRules,
  type ImportProblem,
  LIMITS,
  nameKey,
  type Reading,
} from '@sprout/core';

import { isDash } from './cells';
import { formSubject } from './columns';
import { headingsAmong } from './group-rows';
import { check, readItem } from './read-item';
import { isTotal } from './totals';
import { type ListFile, readList } from '../../files/tables/read-list';
import { type Entry, NOTHING_READ, type ListSection, type Skip } from '../../files/tables/subject';
import { badLines } from '../../files/tables/table';

export type FormPreview = Reading & { groups: FormGroup[] };

type FormEntry = Entry<FormColumn>;

const ONLY_GROUP = 'General';

/** A row that only names the group, or the middle level, of the rows under it. */
function isHeading({ values }: FormEntry, next: FormEntry | undefined): boolean {
  if (values.text || values.maxScore || !next) return false;
  const continues = !next.values.group || next.values.group === values.group;
  return (
    Boolean(values.group || values.subgroup) &&
    continues &&
    Boolean(next.values.text || next.values.subgroup)
  );
}

const hasOnlyNumber = ({ values: { number, ...others }, overruns }: FormEntry): boolean =>
  Boolean(number) && !overruns && !Object.values(others).some(Boolean);

/** Gathers a form from its rows, in the order of the file. */
class FormReader {
  readonly groups = new Map<string, FormGroup>();
  readonly items: FormItem[] = [];
  readonly problems: ImportProblem[] = [];
  /** The headings that a blank or merged cell continues. */
  private above = { group: '', subgroup: '' };
  /** The group's name whose faults have been reported. */
  private checked: string | undefined;

  constructor(
    private readonly kind: FormKind,
    private readonly usualMax: number | undefined,
    private readonly skip: Skip
  ) {}

  /** `label` names the group of a list that has no column for it. */
  read(entries: FormEntry[], label: string): void {
    const headings = headingsAmong(entries);
    const lastItem = entries.findLastIndex(({ values }) => values.text || values.maxScore);
    this.above = { group: entries[0]?.values.group === undefined ? label : '', subgroup: '' };
    entries.forEach((entry, at) => {
      const leaves = (reason: string): boolean => entry.leftOut || this.skip(entry, reason);
      if (this.isTotal(entry) && leaves('It is a total')) return;
      if (lastItem >= 0 && at > lastItem && leaves('It stands below the list')) return;
      // A merged cell's text is in its first row, which may be the one that is left out.
      if (entry.leftOut && !entry.hidden && !entry.values.text) return;
      this.follow(entry.values);

      const heading = headings.get(entry);
      if (
        heading &&
        (!heading.saysMore || leaves('It is taken as the heading of the rows under it'))
      ) {
        this.follow({ [heading.role]: heading.name });
      } else if (!entry.leftOut && !isHeading(entry, entries[at + 1])) {
        if (!(hasOnlyNumber(entry) && leaves(NOTHING_READ))) this.add(entry);
      }
    });
  }

  private isTotal(entry: FormEntry): boolean {
    const { group } = this.above;
    return isTotal(entry, group, [this.items, this.groups.get(nameKey(group))?.items ?? []]);
  }

  private follow({ group, subgroup }: FormEntry['values']): void {
    if (group && nameKey(group) !== nameKey(this.above.group)) this.above = { group, subgroup: '' };
    if (subgroup) this.above.subgroup = isDash(subgroup) ? '' : subgroup;
  }

  private add(entry: FormEntry): void {
    const words = FORM_WORDS[this.kind];
    const { group: name, subgroup } = this.above;
    const { item, problems } = readItem(this.kind, entry, subgroup, this.usualMax);
    if (name !== this.checked || name === '')
      problems.unshift(...check(words.group, formRules.name, name));
    this.checked = name;

    const known = this.groups.get(nameKey(name));
    if (!known && this.groups.size === LIMITS.formGroups) {
      problems.push(`A ${words.form} may have at most ${LIMITS.formGroups} ${words.group}s`);
    }
    if (this.items.push(item) === LIMITS.formItems + 1) {
      problems.push(`A ${words.form} may have at most ${LIMITS.formItems} ${words.item}s`);
    }
    if (known) known.items.push(item);
    else this.groups.set(nameKey(name), { id: randomUUID(), name, items: [item] });
    const { sheet, line, key } = entry;
    this.problems.push(...problems.map(message => ({ sheet, line, key, message })));
  }
}

/** Has a column for the maximum with something in it, or is answered Yes or No. */
const statesMaximum = ({ entries }: ListSection<FormColumn>): boolean =>
  entries.length === 0 ||
  entries.some(({ values }) => values.maxScore || values.yesNo !== undefined);

/** The groups and items in a CSV or XLSX file, or a refusal that names every bad line. */
export const readForm = ({ kind, ...file }: ListFile & { kind: FormKind }): Promise<FormPreview> =>
  readList(file, formSubject(kind), (sections, skip) => {
    const usualMax = file.choices?.maxScore;
    const unscored =
      kind === 'template' && !usualMax && sections.find(section => !statesMaximum(section));
    if (unscored) {
      const message =
        'No maximum score is given. Choose one for all, or add a column named “Max score”';
      throw badLines([{ line: unscored.headerLine || 1, message }], 'maxScore');
    }

    const reader = new FormReader(kind, usualMax, skip);
    for (const { entries, label, captioned } of sections) {
      const namesGroup = captioned || sections.filter(section => !section.captioned).length > 1;
      reader.read(entries, (namesGroup && label) || ONLY_GROUP);
    }
    if (reader.problems.length > 0) throw badLines(reader.problems);
    if (reader.items.length === 0) {
      const message = `There are no ${FORM_WORDS[kind].item}s under the header`;
      throw badLines([{ line: sections[0]?.headerLine || 1, message }]);
    }
    return { groups: [...reader.groups.values()] };
  });

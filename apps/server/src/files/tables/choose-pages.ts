import { type ImportChoices, nameKey } from '@sprout/core';

import { valuesIn } from './sections';
import type { Subject } from './subject';
import { type Page, pagesWithList, rowsUnderHeader, tablesOf } from './tables';

const sharesHalf = (one: Set<string>, other: Set<string> | undefined): boolean => {
  const fewer = Math.min(one.size, other?.size ?? 0);
  return fewer > 0 && [...one].filter(key => other?.has(key)).length >= fewer / 2;
};

/** Each sheet that looks like another version of an earlier one, with that one. */
function versionsAmong<Role extends string>(
  pages: Page[],
  subject: Subject<Role>,
  choices: ImportChoices
): Map<Page, Page> {
  const marks = new Map<Page, Set<string>[]>();
  for (const { pages: own, roles } of tablesOf(pages, subject, choices)) {
    for (const page of own) {
      const rows = rowsUnderHeader(page)
        .filter(row => !row.hidden)
        .map(row => valuesIn(row, roles));
      marks.set(
        page,
        subject.likenesses.map(
          mark => new Set(rows.map(values => nameKey(mark(values) ?? '')).filter(Boolean))
        )
      );
    }
  }
  const versions = new Map<Page, Page>();
  pages.forEach((page, at) => {
    const first = pages
      .slice(0, at)
      .find(
        earlier =>
          !versions.has(earlier) &&
          marks.get(page)?.some((own, kind) => sharesHalf(own, marks.get(earlier)?.[kind]))
      );
    if (first) versions.set(page, first);
  });
  return versions;
}

interface PageChoice {
  /** Why each of the sheets that are not read is left out. */
  reasons: Map<Page, string>;
  /** The ids of the sheets among which the user has still to choose. */
  versions: number[];
}

export function choosePages<Role extends string>(
  pages: Page[],
  subject: Subject<Role>,
  choices: ImportChoices
): PageChoice {
  const chosen = (page: Page): boolean | undefined => choices.sheets?.[page.id];
  const listing = pagesWithList(
    pages.filter(page => !page.hidden),
    subject
  );
  const versions = versionsAmong(
    listing.filter(page => chosen(page) === undefined),
    subject,
    choices
  );

  function reasonFor(page: Page): string | undefined {
    if (chosen(page) !== undefined) return chosen(page) ? undefined : 'You left it out';
    if (page.hidden) return 'The sheet is hidden';
    if (!listing.includes(page)) return 'It does not have the headings of such a list';
    const first = versions.get(page);
    return first && `It looks like another version of “${first.name}”`;
  }

  const reasons = new Map<Page, string>();
  for (const page of pages) {
    const reason = reasonFor(page);
    if (reason) reasons.set(page, reason);
  }
  const alike = new Set([...versions].flat());
  return { reasons, versions: pages.filter(page => alike.has(page)).map(page => page.id) };
}

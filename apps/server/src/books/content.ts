import type { OutputOf } from '@sprout/core';

import { bookPresenter, idsOfKind } from './pages';
import type { ObservationReader } from '../access';
import { reportsById } from '../assessments/report-store';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { observationsById } from '../observations/queries';

/** A book with the records on the pages that the reader may see. */
export async function bookContent(
  db: Db,
  row: Tables['growthBooks'],
  childName: string,
  reader: ObservationReader
): Promise<OutputOf<'getGrowthBookContent'>> {
  const book = (await bookPresenter(db, [row], reader))(row);
  const pages = book.items.filter(page => !page.removed);
  const reports = await reportsById(db, idsOfKind(pages, 'report'));
  const observations = await observationsById(db, idsOfKind(pages, 'observation'), reader);
  return {
    book,
    childName,
    reports: [...reports.values()],
    observations: [...observations.values()],
  };
}

import { setImmediate } from 'node:timers/promises';

import { actionTitle, type ActionItem } from '@sprout/core';

import { actionExportJob } from './jobs';
import { presentActions, selectActions } from './store';
import { demand } from '../../access';
import { fetchPage } from '../../db/paging';
import type { Cell } from '../../files/table';
import { read } from '../../kernel/handler';
import { boundsOf } from '../list-scope';

/** Small enough that other requests wait only a few milliseconds for a page. */
const ITEMS_PER_PAGE = 200;

const dateCell = (date: string | null): Cell => (date === null ? null : { date });
const yesIf = (is: boolean): Cell => (is ? 'Yes' : null);

const COLUMNS: Record<string, (item: ActionItem) => Cell> = {
  Place: item => item.className,
  Action: actionTitle,
  Checklist: item => item.templateName,
  Item: item => item.itemText,
  Score: item => item.value,
  'Out of': item => item.maxScore,
  Critical: item => yesIf(item.critical),
  Repeat: item => yesIf(item.repeat),
  'What was seen': item => item.raterNote,
  Raised: item => dateCell(item.raisedOn),
  Due: item => dateCell(item.dueOn),
  Owner: item => item.assigneeName,
  Status: item => (item.status === 'done' ? 'Done' : item.late ? 'Late' : 'Open'),
  Closed: item => dateCell(item.doneOn),
  'Closed by': item => item.doneByName,
  'Closing note': item => item.note,
  'Proof photos': item => item.photoUrls.length,
  Outcome: item => item.outcome && { confirmed: 'Confirmed', returned: 'Returned' }[item.outcome],
  'Checked again': item => dateCell(item.settledOn),
};

export const actionExportHandlers = read('exportActionItems', {
  allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'quality.manage', { kindergartenId }),
  async run(ctx, { kindergartenId, format, from, to }) {
    const query = selectActions(ctx.db)
      .where('a.kindergartenId', '=', kindergartenId)
      .where(eb => eb.between('a.raisedOn', ...boundsOf({ from, to })));
    const rows: Cell[][] = [];
    let cursor: string | undefined;
    do {
      const page = await fetchPage(
        query,
        { limit: ITEMS_PER_PAGE, cursor },
        { by: ['a.seq', 'a.id'] }
      );
      for (const item of presentActions(ctx, page.items))
        rows.push(Object.values(COLUMNS).map(cellOf => cellOf(item)));
      cursor = page.nextCursor ?? undefined;
      await setImmediate();
    } while (cursor);
    return ctx.services.jobs.run(actionExportJob, {
      title: ['Action items', from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' '),
      format,
      sheets: [{ name: 'Action items', header: Object.keys(COLUMNS), rows }],
    });
  },
});

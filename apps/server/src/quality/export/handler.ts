import { qualityExportJob } from './jobs';
import { readRecords } from './read-records';
import { demand } from '../../access';
import type { Context } from '../../kernel/context';
import { read } from '../../kernel/handler';
import { allowDashboard, readDashboard } from '../dashboard/read-dashboard';

/** Leaves room for the period within a file name's length. */
const LONGEST_NAME = 30;

/** The records that each export under way in this process has read, by sign-in. */
const recordsRead = new Map<Context['caller']['tokenHash'], number>();

export const exportHandlers = {
  ...read('exportQualityDashboard', {
    allow: allowDashboard,
    async run(ctx, input) {
      const { templateId, from, to, format } = input;
      const { tokenHash } = ctx.caller;
      try {
        const dashboard = await readDashboard(ctx, input);
        const records = await readRecords(ctx.db, input, count =>
          recordsRead.set(tokenHash, count)
        );
        const name = templateId === undefined ? 'Quality' : dashboard.templates[0]!.name;
        const title = [
          [...name].slice(0, LONGEST_NAME).join(''),
          from && `from ${from}`,
          to && `to ${to}`,
        ];
        return await ctx.services.jobs.run(qualityExportJob, {
          ...records,
          dashboard,
          title: title.filter(Boolean).join(' '),
          format,
        });
      } finally {
        recordsRead.delete(tokenHash);
      }
    },
  }),

  ...read('getQualityExportProgress', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'quality.manage', { kindergartenId }),
    run: ctx => ({ records: recordsRead.get(ctx.caller.tokenHash) ?? null }),
  }),
};

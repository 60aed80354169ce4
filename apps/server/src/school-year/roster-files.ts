import { compareNames, LIMITS, ROSTER_COLUMNS } from '@sprout/core';

import { readRosterJob } from './jobs';
import { demand } from '../access';
import { flag } from '../db/database';
import { exportTableJob } from '../files/file-jobs';
import { type Context, todayAt } from '../kernel/context';
import { read } from '../kernel/handler';
import { contentOf } from '../uploads/file-input';

const mayManage = ({ caller }: Context, { kindergartenId }: { kindergartenId: string }): void =>
  demand(caller, 'class.manage', { kindergartenId });

export const rosterFileHandlers = {
  ...read('importChildren', {
    allow: mayManage,
    async run(ctx, { kindergartenId, file, ...choices }) {
      const children = await ctx.db
        .selectFrom('children')
        .select(['id', 'name', 'birthDate'])
        .where('kindergartenId', '=', kindergartenId)
        .orderBy('archived', 'desc')
        .orderBy('id')
        .execute();
      const classes = await ctx.db
        .selectFrom('classes')
        .select('name')
        .where('kindergartenId', '=', kindergartenId)
        .where('archived', '=', flag(false))
        .execute();
      return ctx.services.jobs.run(readRosterJob, {
        ...choices,
        bytes: contentOf(file, LIMITS.importBytes).bytes,
        today: todayAt(ctx, kindergartenId),
        children,
        classNames: classes.map(({ name }) => name),
      });
    },
  }),

  ...read('exportChildren', {
    allow: mayManage,
    async run({ db, services }, { kindergartenId, format }) {
      const children = await db
        .selectFrom('children')
        .innerJoin('classes', 'classes.id', 'classId')
        .select(['children.name', 'birthDate', 'sex', 'classes.name as className'])
        .where('children.kindergartenId', '=', kindergartenId)
        .where('children.archived', '=', flag(false))
        .orderBy('birthDate')
        .execute();
      children.sort(
        (a, b) => compareNames(a.className, b.className) || compareNames(a.name, b.name)
      );
      const { name, birthDate, sex, className } = ROSTER_COLUMNS;
      const rows = children.map(child => [
        child.name,
        { date: child.birthDate },
        child.sex === 'unspecified' ? null : child.sex,
        child.className,
      ]);
      return services.jobs.run(exportTableJob, {
        title: 'Roster',
        format,
        sheets: [{ name: 'Roster', header: [name, birthDate, sex, className], rows }],
      });
    },
  }),
};

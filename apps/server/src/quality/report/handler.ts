import { sql } from 'kysely';

import { uploadIdOf, type ActionItem, type DaySpan } from '@sprout/core';

import { standingOf, type Finding, type ReportContent } from './content';
import { selfEvaluationJob } from './jobs';
import { progressOf } from './progress';
import { demandReach, open } from '../../access';
import type { Db } from '../../db/database';
import { todayAt, type Context } from '../../kernel/context';
import { read } from '../../kernel/handler';
import { presentActions, selectActions } from '../actions/store';
import { slippingPlaces } from '../dashboard/attention';
import { readStanding } from '../dashboard/checklists';
import { boundsOf } from '../list-scope';
import { readPunctuality } from '../schedule/punctuality';
import { visitCalendarOf } from '../schedule/visits-due';

/** These keep the file's size in bounds. The report says where it leaves something out. */
const MOST_FINDINGS = 1500;
const MOST_PHOTOS = 400;

interface Scope extends DaySpan {
  kindergartenId: string;
  today: string;
}

const raisedIn = ({ kindergartenId, from, to }: Scope) =>
  sql<boolean>`a."kindergartenId" = ${kindergartenId} and a."raisedOn" between ${from} and ${to}`;

async function countFindings(db: Db, scope: Scope): Promise<ReportContent['counts']> {
  const groups = await db
    .selectFrom('actionItems as a')
    .select([
      'status',
      'outcome',
      'critical',
      sql<number>`count(*)`.as('all'),
      sql<number>`count(case when "dueOn" < ${scope.today} then 1 end)`.as('pastDue'),
    ])
    .where(raisedIn(scope))
    .groupBy(['status', 'outcome', 'critical'])
    .execute();
  const counts = {
    open: 0,
    returned: 0,
    closed: 0,
    confirmed: 0,
    late: 0,
    critical: 0,
    criticalOpen: 0,
  };
  for (const group of groups) {
    counts[standingOf(group)] += group.all;
    counts.critical += group.critical * group.all;
    if (group.status !== 'open') continue;
    counts.late += group.pastDue;
    counts.criticalOpen += group.critical * group.all;
  }
  return counts;
}

/** Those that matter most come first, in case there are too many: critical, open, returned, then the newest. */
async function readFindings(ctx: Context, scope: Scope): Promise<ActionItem[]> {
  const rows = await selectActions(ctx.db)
    .where(raisedIn(scope))
    .orderBy('a.critical', 'desc')
    .orderBy(sql`case when a.status = 'open' then 0 when a.outcome = 'returned' then 1 else 2 end`)
    .orderBy('a.raisedOn', 'desc')
    .orderBy('a.seq')
    .limit(MOST_FINDINGS)
    .execute();
  return presentActions(ctx, rows);
}

const bare = (item: ActionItem): ActionItem => ({
  ...item,
  raterNote: null,
  raterPhotoUrls: [],
  note: null,
  photoUrls: [],
});

function withProof({ services }: Context, items: ActionItem[]): Finding[] {
  let photos = 0;
  return items.map(item => {
    const [url] = item.photoUrls;
    const printed = url !== undefined && photos++ < MOST_PHOTOS;
    return { ...item, proof: printed ? services.files.source(uploadIdOf(url)) : null };
  });
}

export const reportHandlers = read('getQualityReportPdf', {
  allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'quality.manage', kindergartenId),
  async run(ctx, { kindergartenId, withoutPhotosAndNotes = false, ...asked }, reach) {
    const today = todayAt(ctx, kindergartenId);
    const [from, last] = boundsOf(asked);
    const period = { from, to: last < today || from > today ? last : today };
    const scope = { kindergartenId, today, ...period };
    const standing = await readStanding(ctx, kindergartenId);
    const { places } = standing;
    const view = { period, today, places, calendar: await visitCalendarOf(ctx.db, kindergartenId) };
    const punctuality = await readPunctuality(ctx, period, reach);
    const items = await readFindings(ctx, scope);
    const findings = withProof(ctx, withoutPhotosAndNotes ? items.map(bare) : items);

    return ctx.services.jobs.run(selfEvaluationJob, {
      kindergartenName: (await open(ctx, 'kindergartens', kindergartenId)).name,
      from: asked.from,
      to: asked.to === undefined && from > today ? from : period.to,
      today,
      withoutPhotosAndNotes,
      checklists: standing.checklists
        .map(checklist => progressOf(checklist, view))
        .filter(({ records, plan }) => records > 0 || plan)
        .sort((a, b) => a.kind.localeCompare(b.kind) || b.records - a.records),
      slipping: period.to === today ? slippingPlaces(standing) : [],
      punctuality: withoutPhotosAndNotes ? { ...punctuality, excuses: [] } : punctuality,
      counts: await countFindings(ctx.db, scope),
      findings: places
        .map(({ id, name }) => ({ place: name, items: findings.filter(f => f.classId === id) }))
        .filter(group => group.items.length > 0),
    });
  },
});

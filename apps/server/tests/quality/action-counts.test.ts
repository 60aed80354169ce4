import fc from 'fast-check';
import { expect, test } from 'vitest';

import { setUpQuality } from './support';

const mark = fc.constantFrom(2, 9);
const marks = fc.record({ a: mark, b: mark, c: mark });
const step = fc.record({
  marks,
  inMaple: fc.boolean(),
  on: fc.constantFrom('2026-12-31', '2027-01-01', '2027-02-28', '2027-03-01'),
  pick: fc.nat(),
  edit: fc.record(
    {
      status: fc.constantFrom('open', 'done'),
      dueOn: fc.constantFrom('2027-03-01', '2027-03-02', '2027-04-01'),
    },
    { requiredKeys: [] }
  ),
  then: fc.oneof(fc.constantFrom('keep', 'close', 'plan', 'cancel', 'redate', 'withdraw'), marks),
});

test('the counts on Home and the dashboard match the list of action items through any history', async () => {
  const school = await setUpQuality({ startAt: '2027-03-02T08:00:00Z' });
  const { api, teacher, kindergartenId, classId, submit, rescore, dashboard, actions } = school;
  const maple = await school.addClass('Maple');
  const countsOf = items => {
    const open = items.filter(item => item.status === 'open');
    const nextDueOn = open.map(item => item.dueOn).sort()[0] ?? null;
    return { open: open.length, late: open.filter(item => item.late).length, nextDueOn };
  };

  await fc.assert(
    fc.asyncProperty(step, async ({ marks: first, inMaple, on, pick, edit, then }) => {
      const { record } = await submit(first, { on, classId: inMaple ? maple.id : classId });
      const latest = await actions({ limit: 6 });
      if (latest.length > 0) {
        await api.updateActionItem({ id: latest[pick % latest.length].id, ...edit });
        const ids = latest.map(item => item.id);
        if (then === 'close') await api.closeActionItems({ ids });
        if (then === 'plan') await api.planActionItems({ ids, dueOn: '2027-03-01' });
      }
      if (typeof then === 'object') await rescore(record.id, then);
      const { id } = record;
      if (then === 'cancel') await api.deleteQualityRecord(await api.reopenQualityRecord({ id }));
      if (then === 'redate') await rescore(id, {}, '2027-02-01');
      if (then === 'withdraw') await api.withdrawQualityRecord({ id, reason: 'Twice' });

      const items = await actions({ limit: 200 });
      const { open, late } = countsOf(items);
      const byMonth = ['2027-01', '2027-02', '2027-03'].flatMap(month => {
        const raised = items.filter(item => item.raisedOn.startsWith(month));
        const done = raised.filter(item => item.status === 'done').length;
        return raised.length > 0 ? { month, raised: raised.length, done } : [];
      });
      expect((await dashboard()).actionItems).toEqual({ open, late, byMonth });
      expect((await teacher.api.getHome({ kindergartenId })).quality.actionItems).toEqual(
        countsOf(items.filter(item => item.classId === classId))
      );
    }),
    { numRuns: 60, endOnFailure: true }
  );
});

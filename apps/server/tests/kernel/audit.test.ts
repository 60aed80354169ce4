import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { allCases } from '../access/cases';
import { createBackend } from '../support';
import { createBusySchool } from '../support/busy-school';

const NOW = '2027-03-01T08:00:00.000Z';
const backend = await createBackend({ startAt: NOW });
afterAll(backend.close);
const school = await createBusySchool(backend);
const { database } = backend.services;

const usual = name => allCases.find(each => each.name === name)!.input;
const linking = async s => ({ childId: s.childId, userId: s.unlinked.id, relation: 'Aunt' });
const ownInvite = s =>
  s.principal.api.createInvite({
    kindergartenId: s.kindergartenId,
    role: 'principal',
    classId: s.classId,
  });

test.for([
  ['reopenAssessment', 'assessment.reopen'],
  ['deleteAssessment', 'assessment.discard'],
  ['reopenQualityRecord', 'qualityRecord.reopen'],
  ['deleteQualityRecord', 'qualityRecord.discard'],
  ['deleteGrowthBook', 'growthBook.discard'],
  ['deleteChild', 'child.delete'],
  ['createGuardianship', 'guardian.link', linking],
  ['deleteGuardianship', 'guardian.unlink'],
  ['updateMembership', 'membership.change'],
  ['redeemInvite', 'membership.change', ownInvite],
])(
  '%s records who and when as %s, or does not happen',
  async ([name, action, arrange = usual(name)]) => {
    const input = await arrange(school);
    const send = () => school.principal.api[name](input, { idempotencyKey: name });
    const rename = (from: string, to: string) =>
      database.write(db =>
        sql`alter table ${sql.table(from)} rename to ${sql.table(to)}`.execute(db)
      );
    await database.write(db => db.deleteFrom('audits').execute());

    await rename('audits', 'away');
    await expect(send()).rejects.toThrow(/audits/);
    await rename('away', 'audits');
    await send();
    await send();

    expect(await database.reader.selectFrom('audits').selectAll().execute()).toMatchObject([
      { action, userId: school.principal.id, kindergartenId: school.kindergartenId, at: NOW },
    ]);
  }
);

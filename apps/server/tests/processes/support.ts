import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { expect, onTestFinished } from 'vitest';

import { ApiError, apiOver, uploadIdOf } from '@sprout/core';

import { sprout } from '../cli/support';
import type { Connector } from '../support';
import type { BusySchool } from '../support/busy-school';
import { settingsFor } from '../support/installation';

/** How often a test kills its server. `KILLS=50` gives the full count. */
export const KILLS = Number(process.env.KILLS ?? 6);

export const startAt = location => sprout.serve('start', settingsFor(location));

/** Hands each call to the next of the servers that are in the list at that moment. */
export function inTurn(servers: Connector[]): Connector {
  let calls = 0;
  return {
    connect: credentials =>
      apiOver((name, input, options) =>
        servers[calls++ % servers.length].connect(credentials)[name](input, options)
      ),
  };
}

/** A loopback relay to the database, whose connections can be cut while the database runs on. */
export async function relayTo(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'until a commit' = 'up';
  const cut = () => {
    state = 'down';
    sockets.forEach(socket => socket.destroy());
  };
  const relay = createServer(client => {
    if (state === 'down') return client.destroy();
    const database = connect(Number(port || 5432), hostname);
    for (const [socket, other] of [
      [client, database],
      [database, client],
    ]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => {}).on('close', () => (sockets.delete(socket), other.destroy()));
    }
    client.pipe(database);
    database.on('data', chunk =>
      state === 'until a commit' && chunk.includes('COMMIT\0') ? cut() : client.write(chunk)
    );
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => (cut(), void relay.close()));
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut,
    /** The database commits, and the server never hears that it did. */
    cutAtNextCommit: () => void (state = 'until a commit'),
    mend: () => void (state = 'up'),
  };
}

const MOST_WRITES = 400;

/** Writes of four kinds, each with what was acknowledged of it. */
export function writerFor(school: BusySchool) {
  const { teacher, principal, childId, make } = school;
  const acknowledged = { notes: [], reports: [], inspections: [], files: [] };
  const unanswered = new Set<string>();
  const note = (text: string) =>
    teacher.api.createObservation(
      { childId, text, observedOn: '2025-02-02' },
      { idempotencyKey: text }
    );
  const writes = {
    async notes() {
      const text = randomUUID();
      unanswered.add(text);
      await note(text);
      unanswered.delete(text);
      return text;
    },
    reports: async () => (await make.report()).id,
    inspections: async () => (await make.inspection()).record.id,
    async files() {
      const text = randomUUID();
      const file = { name: 'a.txt', contentType: 'text/plain', bytes: Buffer.from(text) };
      return [uploadIdOf((await teacher.api.createUpload({ file })).url), text];
    },
  };

  async function everything(name, input) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await principal.api[name]({ ...input, limit: 200, ...(cursor && { cursor }) });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  return {
    acknowledged,
    async writeOneOfEach() {
      for (const [kind, write] of Object.entries(writes)) acknowledged[kind].push(await write());
    },

    /** Writes from eight clients until each has failed, and calls `interrupt` after `count` answers. */
    async writeUntilFailure(count: number, interrupt: () => unknown) {
      let answers = 0;
      const client = async ([kind, write]) => {
        for (let sent = 0; sent < MOST_WRITES; sent++) {
          acknowledged[kind].push(await write());
          if (++answers === count) await interrupt();
        }
        throw new Error('No write failed');
      };
      const kinds = Object.entries(writes);
      const ends = await Promise.allSettled([...kinds, ...kinds].map(client));
      expect(answers).toBeGreaterThanOrEqual(count);
      return ends.map(({ reason }) => {
        if (reason instanceof ApiError) return reason.status;
        if (reason instanceof TypeError && reason.cause) return 'no answer';
        throw reason;
      });
    },

    /** Retries what got no answer. Then each write must be there once, and each submit whole or not at all. */
    async expectNothingLost() {
      for (const text of unanswered) await note(text);
      const notes = await everything('listObservations', { childId, from: '2025-02-02' });
      expect(notes.map(each => each.text).sort()).toEqual(
        [...acknowledged.notes, ...unanswered].sort()
      );
      for (const [id, text] of acknowledged.files)
        expect(String((await teacher.api.getUpload({ id })).bytes)).toBe(text);

      const assessments = await everything('listAssessments', { childId });
      expect(
        assessments.filter(each => (each.status === 'submitted') !== (each.reportId !== null))
      ).toEqual([]);
      expect(assessments.map(each => each.reportId)).toEqual(
        expect.arrayContaining(acknowledged.reports)
      );

      const scope = {
        kindergartenId: school.kindergartenId,
        templateId: school.inspectionTemplate.id,
      };
      const submitted = (
        await everything('listQualityRecords', { ...scope, status: 'submitted' })
      ).map(each => each.id);
      expect(submitted).toEqual(expect.arrayContaining(acknowledged.inspections));
      expect(
        (await everything('listActionItems', scope)).map(each => each.recordId).sort()
      ).toEqual(submitted.sort());
      expect((await principal.api.getQualityDashboard(scope)).cells).toMatchObject([
        { records: submitted.length },
      ]);
    },
  };
}

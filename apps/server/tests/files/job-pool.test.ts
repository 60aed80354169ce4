import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ApiError } from '@sprout/core';

import { cleanLargePhotoJob, cleanPhotoJob, exportTableJob } from '../../src/files/file-jobs';
import { pooledJobs } from '../../src/wiring/job-pool';

const PIXEL = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');
const photo = (source: Buffer) => ({ source, format: 'gif', isAttachment: false }) as const;
const table = title => ({ title, format: 'csv', sheets: [{ name: 'A', header: ['A'], rows: [] }] });

describe('pooledJobs', () => {
  const jobs = pooledJobs(1);
  afterAll(() => jobs.close());

  const kinds = [cleanPhotoJob, cleanLargePhotoJob];

  it.each(kinds)(
    'ends a $lane job at its time limit with a message, and runs the next',
    async kind => {
      const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
      onTestFinished(() => timeout.mockRestore());

      await expect(jobs.run(kind, photo(PIXEL))).rejects.toThrow('took too long');

      expect((await jobs.run(kind, photo(PIXEL))).format).toBe('jpeg');
    }
  );

  it.each(kinds)('passes a $lane job’s refusal on as an ApiError', async kind => {
    const error = await jobs.run(kind, photo(Buffer.from('hi'))).catch(thrown => thrown);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 400, message: expect.stringContaining('damaged') });
  });

  it('starts jobs of one kind in turn, drops an abandoned one, and keeps no other kind waiting', async () => {
    const events: string[] = [];
    const run = (name: string, job, input, abandoned = false) =>
      jobs
        .run(job, input, () => (events.push(`${name} is up`), abandoned))
        .then(
          () => events.push(`${name} is done`),
          () => events.push(`${name} is dropped`)
        );

    await Promise.all([
      run('first', exportTableJob, table('1')),
      run('second', exportTableJob, table('2'), true),
      run('third', exportTableJob, table('3')),
      run('photo', cleanPhotoJob, photo(PIXEL)),
    ]);

    expect(events.slice(0, 2)).toEqual(['first is up', 'photo is up']);
    expect(events.filter(event => !event.startsWith('photo'))).toEqual([
      'first is up',
      'first is done',
      'second is up',
      'second is dropped',
      'third is up',
      'third is done',
    ]);
  });
});

import { setTimeout } from 'node:timers/promises';

import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ApiError } from '@sprout/core';

import { cleanPhotoJob } from '../../src/files/file-jobs';
import { cleanArticleJob } from '../../src/resources/jobs';
import { pooledJobs } from '../../src/wiring/job-pool';

const PIXEL = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

describe('pooledJobs', { timeout: 60_000 }, () => {
  const jobs = pooledJobs(50);
  afterAll(() => jobs.close());

  it('runs a job again after its thread was released', async () => {
    const first = await jobs.run(cleanPhotoJob, PIXEL);
    await setTimeout(200);
    expect(await jobs.run(cleanPhotoJob, PIXEL)).toEqual(first);
    expect(first.contentType).toBe('image/jpeg');
  });

  it('ends a job at its time limit, and runs the next one', async () => {
    const limit = new AbortController();
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(limit.signal);
    onTestFinished(() => timeout.mockRestore());
    const slow = jobs.run(cleanArticleJob, '<p>Text</p>'.repeat(100_000));
    limit.abort();
    await expect(slow).rejects.toMatchObject({ status: 413, message: /took too long/ });
    expect((await jobs.run(cleanArticleJob, '<b>Next</b>')).text).toBe('Next');
  });

  it('passes a refusal on as an ApiError', async () => {
    const error = await jobs.run(cleanPhotoJob, Buffer.from('hello')).catch(thrown => thrown);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 400, message: expect.stringContaining('damaged') });
  });
});

import { setTimeout } from 'node:timers/promises';

import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ApiError } from '@sprout/core';

import { pooledJobs } from '../../src/files/job-pool';

const PIXEL = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64');

describe('pooledJobs', { timeout: 60_000 }, () => {
  const jobs = pooledJobs(50);
  afterAll(() => jobs.close());

  it('runs a job again after its thread was released', async () => {
    const first = await jobs.run('cleanPhoto', PIXEL);
    await setTimeout(200);
    expect(await jobs.run('cleanPhoto', PIXEL)).toEqual(first);
    expect(first.contentType).toBe('image/jpeg');
  });

  it('ends a job at its time limit, and runs the next one', async () => {
    const limit = new AbortController();
    const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(limit.signal);
    onTestFinished(() => timeout.mockRestore());
    const slow = jobs.run('cleanArticle', '<p>Text</p>'.repeat(100_000));
    limit.abort();
    await expect(slow).rejects.toThrow('aborted');
    expect(timeout).toHaveBeenCalledWith(5 * 60_000);
    expect((await jobs.run('cleanArticle', '<b>Next</b>')).text).toBe('Next');
  });

  it('passes a refusal on as an ApiError', async () => {
    const error = await jobs.run('cleanPhoto', Buffer.from('hello')).catch(thrown => thrown);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 400, message: expect.stringContaining('damaged') });
  });
});

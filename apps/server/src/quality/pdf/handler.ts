import { uploadIdOf, wrongState } from '@sprout/core';

import { qualityPdfJob } from './jobs';
import { open } from '../../access';
import { todayAt } from '../../kernel/context';
import { read } from '../../kernel/handler';
import { openRecord } from '../records/guards';
import { readResult } from '../records/result';

/** Keeps a PDF's memory and size in bounds. The document says where it leaves photos out. */
const MOST_PHOTOS = 120;

export const pdfHandlers = read('getQualityRecordPdf', {
  allow: (ctx, input) => openRecord(ctx, input),
  async run(ctx, _, row) {
    const { files, jobs } = ctx.services;
    const result = await readResult(ctx, row);
    if (result.record.status === 'draft') throw wrongState('Submit this record before printing it');
    const kindergarten = await open(ctx, 'kindergartens', row.kindergartenId);

    const urls = new Set([
      ...result.record.scores.flatMap(score => score.photoUrls ?? []),
      ...[...result.actionItems, ...result.settled].flatMap(item => item.photoUrls),
    ]);
    const photos = new Map(
      [...urls].slice(0, MOST_PHOTOS).map(url => [url, files.source(uploadIdOf(url))])
    );
    return jobs.run(qualityPdfJob, {
      ...result,
      kindergartenName: kindergarten.name,
      timeZone: kindergarten.timeZone,
      printedOn: todayAt(ctx, row.kindergartenId),
      photos,
    });
  },
});

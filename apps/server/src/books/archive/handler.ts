import { buffer } from 'node:stream/consumers';

import { longDay, uploadIdOf, uploadUrl, type Observation } from '@sprout/core';

import { bookPage, indexPage, observationsPage, type Link } from './html';
import { zipped, type ZipEntry } from './zip';
import {
  asGuardian,
  can,
  open,
  WHOLE_FAMILY,
  type Located,
  type ObservationReader,
} from '../../access';
import { releasedReportPdfs } from '../../assessments/printing';
import { fileName } from '../../files/file-name';
import { StreamedFile } from '../../files/streamed-file';
import { todayAt, type Context } from '../../kernel/context';
import { read } from '../../kernel/handler';
import { wholeTimeline } from '../../observations/queries';
import { presentChild } from '../../roster/child-store';
import { bookContent } from '../content';

type Child = Located<'children'>;

const html = (path: string, text: string): ZipEntry => ({
  path,
  bytes: Buffer.from(text),
  compress: true,
});

/** Adds each photo that is still on the disk, named for its day, and notes its path. */
async function* photoEntries(
  { db, services }: Context,
  child: Child,
  observations: readonly Observation[],
  paths: Map<string, string>
): AsyncGenerator<ZipEntry> {
  const uploads = await db
    .selectFrom('attachments')
    .innerJoin('uploads', 'uploads.id', 'uploadId')
    .select(['id', 'contentType'])
    .where('childId', '=', child.id)
    .execute();
  const types = new Map(uploads.map(({ id, contentType }) => [uploadUrl(id), contentType]));
  const portrait = { observedOn: 'portrait', photoUrls: child.photoUrl ? [child.photoUrl] : [] };
  for (const { observedOn, photoUrls } of [...observations, portrait]) {
    for (const url of photoUrls) {
      const file = !paths.has(url) && (await services.files.read(uploadIdOf(url)));
      if (!file) continue;
      const extension = types.get(url)?.replace('image/', '').replace('jpeg', 'jpg') ?? 'jpg';
      const path = `photos/${observedOn}-${paths.size + 1}.${extension}`;
      paths.set(url, path);
      yield { path, bytes: await buffer(file.content) };
    }
  }
}

async function* archiveEntries(
  ctx: Context,
  child: Child,
  reader: ObservationReader
): AsyncGenerator<ZipEntry> {
  const { db } = ctx;
  const observations = await wholeTimeline(db, child.id, reader);
  const photos = new Map<string, string>();
  yield* photoEntries(ctx, child, observations, photos);
  yield html('observations.html', observationsPage(child.name, observations, photos));

  // Numbers keep files of one name apart.
  const reports: Link[] = [];
  for await (const { name, bytes } of releasedReportPdfs(ctx, presentChild(child))) {
    const path = `reports/${reports.length + 1} ${name}`;
    reports.push({ path, title: name });
    yield { path, bytes };
  }

  const books: Link[] = [];
  const published = await db
    .selectFrom('growthBooks')
    .selectAll()
    .where(eb => eb.and({ childId: child.id, status: 'published' }))
    .orderBy('seq')
    .execute();
  for (const book of published) {
    const path = fileName(`Growth book ${books.length + 1} ${book.title}`, 'html');
    books.push({ path, title: book.title });
    yield html(path, bookPage(await bookContent(db, book, child.name, reader), photos));
  }

  const kindergarten = await open(ctx, 'kindergartens', child.kindergartenId);
  const note = `From ${kindergarten.name}, ${longDay(todayAt(ctx, kindergarten.id))}`;
  const timeline = [
    { path: 'observations.html', title: `All ${observations.length}, with their photos` },
  ];
  yield html(
    'index.html',
    indexPage(
      child,
      note,
      {
        Reports: reports,
        'Growth books': books,
        Observations: observations.length > 0 ? timeline : [],
      },
      photos
    )
  );
}

export const archiveHandlers = read('getChildArchive', {
  allow: (ctx, { id }) => open(ctx, 'children', id),
  run(ctx, _input, child) {
    // Staff make one to hand over, so theirs holds only what every guardian may read.
    const reader = can(ctx.caller, 'observation.writeHome', child.scope)
      ? asGuardian(ctx.caller)
      : WHOLE_FAMILY;
    return new StreamedFile({
      name: fileName(`${child.name} Records`, 'zip'),
      contentType: 'application/zip',
      content: zipped(archiveEntries(ctx, child, reader), ctx.now),
    });
  },
});

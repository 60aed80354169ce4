import { strFromU8, unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import { afterAll } from 'vitest';

import { createBackend } from '../support';
import { createBusySchool } from '../support/busy-school';
import { listen } from '../support/http';

/** Two kindergartens on one server, reached over real HTTP, for a whole test file. */
export async function twoSchools() {
  const backend = await createBackend({ startAt: '2027-03-01T08:00:00Z' });
  const server = await listen(backend.services);
  afterAll(async () => {
    await server.close();
    await backend.close();
  });
  return {
    backend,
    server,
    school: await createBusySchool(server),
    foreign: await createBusySchool(server, 'Hilltop'),
  };
}

/** All the text in an answer, be it JSON, a CSV, a workbook or a PDF. */
export async function textOf(answer): Promise<string> {
  if (!answer?.bytes) return JSON.stringify(answer) ?? '';
  const bytes = new Uint8Array(answer.bytes);
  const text = strFromU8(bytes);
  if (text.startsWith('%PDF')) return (await extractText(bytes, { mergePages: true })).text;
  if (!text.startsWith('PK')) return text;
  return Object.values(unzipSync(bytes))
    .map(part => strFromU8(part))
    .join();
}

import {
  averagesNote,
  escapeHtml,
  formatFigure,
  longDay,
  type Child,
  type Observation,
  type OutputOf,
  type Report,
} from '@sprout/core';

import { keyOf } from '../removed-pages';

/** By an upload's address, its path in the archive. A photo whose file is lost is not in it. */
export type PhotoPaths = ReadonlyMap<string, string>;

export interface Link {
  path: string;
  title: string;
}

const STYLE = `body { max-width: 42em; margin: 2em auto; padding: 0 1em; font: 100%/1.5 system-ui, sans-serif; }
section { margin: 1.5em 0; border-top: 1px solid #dcdfe5; break-inside: avoid; }
p { white-space: pre-wrap; overflow-wrap: anywhere; } small { color: #606876; }
img { max-width: 100%; max-height: 24em; margin: 0 .5em .5em 0; border-radius: 12px; }
th { padding-inline-end: 2em; font-weight: normal; text-align: start; }`;

const element = (tag: string, text: string): string =>
  text.trim() ? `<${tag} dir="auto">${escapeHtml(text.trim())}</${tag}>` : '';

const addressOf = (path: string): string => path.split('/').map(encodeURIComponent).join('/');

const page = (title: string, parts: readonly string[]): string => `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${STYLE}</style></head>
<body>${element('h1', title)}
${parts.join('\n')}
</body></html>`;

function photo(url: string, paths: PhotoPaths): string {
  const path = paths.get(url);
  if (!path) return element('p', 'A photo is missing here.');
  return `<a href="${addressOf(path)}"><img src="${addressOf(path)}" alt="Photo" loading="lazy"></a>`;
}

const section = (...parts: string[]): string => `<section>${parts.join('')}</section>`;

const observationSection = (
  { observedOn, text, photoUrls, type, authorName }: Observation,
  paths: PhotoPaths
): string =>
  section(
    element('h2', longDay(observedOn)),
    element('p', text),
    `<div>${photoUrls.map(url => photo(url, paths)).join('')}</div>`,
    element('small', `${type === 'home' ? 'At home' : 'At kindergarten'} · ${authorName}`)
  );

const reportSection = ({ term, comment, domainScores }: Report): string =>
  section(
    element('h2', term),
    element('p', comment),
    `<table>${domainScores.map(({ name, avg }) => `<tr>${element('th', name)}${element('td', formatFigure(avg))}</tr>`).join('')}</table>`,
    element('small', averagesNote(null))
  );

export const observationsPage = (
  childName: string,
  observations: readonly Observation[],
  paths: PhotoPaths
): string =>
  page(
    `${childName}: observations`,
    observations.map(observation => observationSection(observation, paths))
  );

export function bookPage(
  { book, childName, reports, observations }: OutputOf<'getGrowthBookContent'>,
  paths: PhotoPaths
): string {
  const sections = new Map<string, string>([
    ...reports.map(each => [`report ${each.id}`, reportSection(each)] as const),
    ...observations.map(
      each => [`observation ${each.id}`, observationSection(each, paths)] as const
    ),
  ]);
  return page(book.title, [
    element('small', childName),
    element('p', book.message),
    ...book.items.map(item => sections.get(keyOf(item)) ?? section(element('p', 'Item removed'))),
  ]);
}

export function indexPage(
  child: Pick<Child, 'name' | 'birthDate' | 'photoUrl'>,
  note: string,
  groups: Record<string, readonly Link[]>,
  paths: PhotoPaths
): string {
  const list = (links: readonly Link[]): string =>
    links.length === 0
      ? element('p', 'None yet.')
      : `<ul>${links.map(({ path, title }) => `<li><a href="${addressOf(path)}">${escapeHtml(title)}</a></li>`).join('')}</ul>`;
  return page(child.name, [
    child.photoUrl ? photo(child.photoUrl, paths) : '',
    element('p', `Born ${longDay(child.birthDate)}`),
    element('small', note),
    ...Object.entries(groups).map(([title, links]) => section(element('h2', title), list(links))),
  ]);
}

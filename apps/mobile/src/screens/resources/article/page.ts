import type { Palette } from '@/config/theme';
import { escapeHtml, type Resource, withOutsideLinks, withoutBlockSpacing } from '@sprout/core';

export interface SealedPageProps {
  html: string;
  label: string;
}

/** A resource as a page that may load nothing. The server has cleaned its body. */
export function articlePage(
  { title, body }: Pick<Resource, 'title' | 'body'>,
  { card, ink, muted, action, line }: Palette,
  fontScale: number
): string {
  return `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="x-dns-prefetch-control" content="off">
<title>${escapeHtml(title)}</title>
<style>
html { background: ${card}; color: ${ink}; font: ${100 * fontScale}%/1.55 system-ui, sans-serif; }
body { margin: 16px; overflow-wrap: anywhere; }
article { white-space: pre-line; }
h1, h2, h3, h4 { margin: 1.2em 0 .4em; font-size: 1em; line-height: 1.25; }
h1 { font-size: 1.4em; } h2 { font-size: 1.15em; } body > h1 { margin: 0 0 .6em; }
p, ul, ol, table, blockquote { margin: .75em 0; }
ul, ol { padding-inline-start: 1.4em; } li { margin: .25em 0; }
a { color: ${action}; }
blockquote { padding-inline-start: .9em; border-inline-start: 3px solid ${line}; color: ${muted}; }
hr { border: 0; border-top: 1px solid ${line}; }
table { display: block; overflow-x: auto; overflow-wrap: normal; border-collapse: collapse; }
/* A shade at the edge shows that the table goes on. The cover scrolls in and hides it at the end. */
table {
  background: linear-gradient(${card}, ${card}) right / 20px 100% no-repeat local,
    linear-gradient(to left, ${muted}80, transparent) right / 20px 100% no-repeat;
}
th, td { text-align: start; vertical-align: top; padding: .35em .6em; border: 1px solid ${line}; }
</style>
</head><body><h1 dir="auto">${escapeHtml(title)}</h1><article dir="auto">${withOutsideLinks(withoutBlockSpacing(body))}</article></body></html>`;
}

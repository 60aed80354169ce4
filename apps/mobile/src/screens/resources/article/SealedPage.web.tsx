import type { SealedPageProps } from './page';

/** A frame with no scripts and no origin. It may only open a link, in a tab of its own. */
export const SealedPage = ({ html, label }: SealedPageProps) => (
  <iframe
    title={label}
    sandbox="allow-popups allow-popups-to-escape-sandbox"
    srcDoc={html.replace('</head>', '<base target="_blank"></head>')}
    style={{ flex: 1, width: '100%', border: 0 }}
  />
);

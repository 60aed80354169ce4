@tailwind base;
@tailwind components;
@tailwind utilities;

/* The page has its colour before the app has started. */
body {
  background-color: var(--page);
  color-scheme: light dark;
}

/*
 * On the web every view is a flex box and a layer of its own. A browser measures nested flex boxes
 * over and over, and visits every layer at each touch and frame. So a long form's rows are blocks,
 * and have no layers inside except under `layered`, which a part with positioned children needs.
 */
.line-list > div,
.line-list > div > div,
.line-list > div > div > :is([role='group'], h2) {
  display: block;
}

.line-list [role='group'] :is(div, button):not(.layered, .layered *) {
  position: static;
  z-index: auto;
}

@tailwind base;
@tailwind components;
@tailwind utilities;

/* The page has its colour before the app has started. */
body {
  background-color: var(--page);
  color-scheme: light dark;
}

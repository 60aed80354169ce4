// A Jest transform for plain TypeScript and JavaScript, which Babel takes ten times as long over.
const { pathToFileURL } = require('node:url');

const createCacheKey = require('@jest/create-cache-key-function').default;
const { transformSync, version } = require('esbuild');

exports.getCacheKey = createCacheKey([module.filename], [version]);

exports.process = (source, file) =>
  transformSync(source, {
    sourcefile: file,
    sourcemap: true,
    loader: file.endsWith('.js') ? 'jsx' : 'default',
    format: 'cjs',
    target: 'node20',
    jsx: 'automatic',
    jsxImportSource: 'nativewind',
    supported: { 'dynamic-import': false },
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(file)) },
  });

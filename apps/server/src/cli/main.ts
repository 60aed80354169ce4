#!/usr/bin/env node
import { explain } from './explain';
import { sproutCommand } from './program';

// Whatever this process writes holds children's data, so only its owner may read it.
process.umask(0o077);

// A reader that has had enough, as in `sprout audit | head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

// Nor is a terminal that has hung up: the command must still clear up after itself.
process.stderr.on('error', () => {});

try {
  await sproutCommand().parseAsync();
} catch (error) {
  console.error(explain(error) ?? error);
  process.exit(1);
}

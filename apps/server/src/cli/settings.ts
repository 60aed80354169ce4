import { isIP } from 'node:net';
import path from 'node:path';

import { z } from 'zod';

import { OperatorError } from './operator-error';
import type { Policy } from '../kernel/context';
import { USUAL_RESERVE_BYTES } from '../uploads/reserve';

const PORT_RULE = 'a whole number from 0 to 65535';
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const proxy = z
  .union([z.enum(NAMED_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine(range => !range.endsWith('/0'));

/** Each message completes the sentence "NAME must be ...". */
const environment = z.object({
  HOST: z
    .string()
    .refine(
      host => isIP(host) > 0 || z.hostname().safeParse(host).success,
      'an address or a host name, with no port'
    )
    .default('127.0.0.1'),
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .refine(port => port <= 65535, PORT_RULE)
    .default(3000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .refine(
      url => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url),
      'like postgres://user:password@host:5432/database, with any / ? or # in the password URL-encoded'
    )
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      list => list.split(',').every(entry => proxy.safeParse(entry.trim()).success),
      "the proxy's address or range, such as 127.0.0.1 or 10.0.0.0/24, or several with commas"
    )
    .optional(),
  NEW_KINDERGARTENS: z.enum(['open', 'closed'], 'open or closed').default('open'),
  PRIVACY_URL: z
    .url({ protocol: /^https?$/, error: 'an address such as https://example.org/privacy' })
    .optional(),
  DISK_RESERVE_MB: z
    .string()
    .regex(/^\d+$/, 'a whole number of megabytes')
    .transform(megabytes => Number(megabytes) * 1024 * 1024)
    .default(USUAL_RESERVE_BYTES),
});

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  trustProxy?: string;
  policy: Policy;
}

/** Reads the settings from the environment, where an empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''))
  );
  if (!parsed.success) {
    // The values are not repeated, since DATABASE_URL holds a password.
    const faults = parsed.error.issues.map(
      ({ path, message }) => `${path.join()} must be ${message}.`
    );
    throw new OperatorError(faults.join('\n'));
  }
  const { HOST, PORT, DATA_DIR, DATABASE_URL, TRUST_PROXY } = parsed.data;
  return {
    host: HOST,
    port: PORT,
    dataDir: path.resolve(DATA_DIR),
    databaseUrl: DATABASE_URL,
    trustProxy: TRUST_PROXY,
    policy: {
      openToNewKindergartens: parsed.data.NEW_KINDERGARTENS === 'open',
      privacyUrl: parsed.data.PRIVACY_URL ?? null,
      reserveBytes: parsed.data.DISK_RESERVE_MB,
    },
  };
}

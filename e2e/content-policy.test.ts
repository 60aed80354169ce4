import { expect } from 'vitest';

import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

test('every page of the app comes with a policy that names no other host', async ({ sprout }) => {
  for (const address of ['/', '/app/', '/app/children/1']) {
    const { headers } = await fetch(sprout.url + address);
    const policy = headers.get('content-security-policy')!.split(';');

    expect(policy).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
      ])
    );
    const sources = new Set(policy.flatMap(directive => directive.split(' ').slice(1)));
    expect(sources).toEqual(new Set(["'none'", "'self'", "'unsafe-inline'", 'blob:', 'data:']));
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  }
});

test('the browser runs no script that gets into the page', async ({ sprout }) => {
  const { page } = await sprout.open((await createSchool(sprout)).principal);

  const refused = await page.evaluate(`new Promise(resolve => {
    window.ran = () => resolve('It ran');
    addEventListener('securitypolicyviolation', event => resolve(event.effectiveDirective));
    document.body.append(Object.assign(document.createElement('script'), { text: 'ran()' }));
  })`);

  expect(refused).toBe('script-src-elem');
});

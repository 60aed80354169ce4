import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { ApiError, apiOver, download, type FileData, hasBody, operations } from '@sprout/core';

import type { Connector } from './people';

type Env = Record<string, string | undefined>;

/** An empty folder that is removed after the test. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'sprout-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

function multipart({ bytes, contentType, name }: FileData): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: contentType }), name);
  return form;
}

/** The API of the server at `url`, called as an outside client would. */
export const overHttp = (url: string): Connector => ({
  connect: ({ token, role } = {}) =>
    apiOver(async (name, input, { idempotencyKey }) => {
      const operation = operations[name];
      const { id, ...rest } = input as Record<string, never>;
      const fields = operation.path.includes(':id') ? rest : (input as Record<string, never>);
      const address = new URL(operation.path.replace(':id', id), url);
      const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
      if (role) headers.set('x-role', role);
      if (idempotencyKey) headers.set('idempotency-key', idempotencyKey);
      let body;
      if (operation.uploadBytes) {
        const { file, ...query } = fields;
        body = multipart(file);
        address.search = new URLSearchParams(query).toString();
      } else if (hasBody(operation)) {
        body = JSON.stringify(fields);
        headers.set('content-type', 'application/json');
      } else address.search = new URLSearchParams(fields).toString();

      const response = await fetch(address, { method: operation.method, headers, body });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (!response.ok) {
        const { code, message, details } = JSON.parse(bytes.toString());
        throw Object.assign(new ApiError(code, message, details), { status: response.status });
      }
      if (operation.output === download) return { bytes };
      return bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
    }),
});

/** Runs `sprout` as a process of its own, with none of this process's settings. */
export function sproutCommand([program, ...leading]: string[], cwd?: string) {
  function launch(args: string[], env: Env) {
    const unset = {
      HOST: '',
      PORT: '0',
      DATA_DIR: '',
      DATABASE_URL: '',
      TRUST_PROXY: '',
      DISK_RESERVE_MB: '0',
    };
    const child = spawn(program, [...leading, ...args], {
      cwd,
      env: { ...process.env, ...unset, ...env },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal?: NodeJS.Signals) => {
      child.kill(signal);
      return ended;
    };
    onTestFinished(async () => void (await stop()));
    return { child, output, ended, stop };
  }

  return {
    launch,
    run: (args: string[], env: Env = {}) => launch(args, env).ended,
    /** Resolves once the server has said where it listens. */
    async serve(command: 'start' | 'demo', env: Env = {}) {
      const { child, output, ended, stop } = launch([command], env);
      const printedUrl = () => /running at (\S+)\/app\//.exec(output.stdout)?.[1];
      const listening = new Promise(resolve =>
        child.stdout.on('data', () => printedUrl() && resolve(true))
      );
      await Promise.race([listening, ended]);
      const url = printedUrl();
      if (!url) throw new Error(`The server did not start: ${output.stdout}${output.stderr}`);
      return { url, pid: child.pid!, output, stop, ...overHttp(url) };
    },
  };
}

import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';

import type { FileData } from '@sprout/core';

import { Serialised } from '../db/serialised';
import { StreamedFile } from '../files/streamed-file';

/** A shorter answer fits one packet anyway. */
const COMPRESS_FROM = 1024;
/** Up to here, compressing costs less than handing the work to another thread. */
const COMPRESS_HERE_UP_TO = 64 * 1024;
const COMPRESSION = { level: 4 };
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Names a read's answer, and tells whether the client holds that one already. */
function isHeld(reply: FastifyReply, tag: string): boolean {
  // Weak, since the compressed and the plain answer share it.
  reply.header('etag', `W/"${tag}"`);
  const held = reply.request.headers['if-none-match'];
  return held === '*' || (held?.includes(`"${tag}"`) ?? false);
}

const percentEncoded = (text: string): string =>
  encodeURIComponent(text).replace(
    /['()*]/g,
    mark => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`
  );

/** All in ASCII, with the true name in `filename*`. Android reads a header's other bytes as UTF-8. */
function dispositionOf(name: string): string {
  const plain = name
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]|["\\%/]/gu, '_');
  return `attachment; filename="${plain}"; filename*=UTF-8''${percentEncoded(name)}`;
}

export function sendFile(reply: FastifyReply, file: FileData | StreamedFile): FastifyReply {
  const described = ({ name, contentType }: Omit<FileData, 'bytes'>): FastifyReply =>
    reply
      .header('content-type', contentType)
      .header('content-disposition', dispositionOf(name))
      .header('content-security-policy', "default-src 'none'; sandbox");
  if (!(file instanceof StreamedFile)) {
    const { buffer, byteOffset, byteLength } = file.bytes;
    return described(file).send(Buffer.from(buffer, byteOffset, byteLength));
  }
  const { content, size, tag } = file.parts;
  if (tag && isHeld(reply, tag)) return reply.status(304).send();
  if (size !== undefined) reply.header('content-length', size);
  return described(file.parts).send(Readable.from(content, { objectMode: false }));
}

/** An answer as it is sent, with what has been worked out from that so far. */
interface Written {
  json: Buffer;
  tag?: string;
  compressed?: Buffer;
}

/** A frozen answer cannot change, so it is written once however often it is sent. */
const frozenAnswers = new WeakMap<object, Written>();

function written(answer: object): Written {
  if (answer instanceof Serialised) return { json: Buffer.from(answer.json) };
  const text = frozenAnswers.get(answer) ?? { json: Buffer.from(JSON.stringify(answer)) };
  if (Object.isFrozen(answer)) frozenAnswers.set(answer, text);
  return text;
}

export async function sendJson(reply: FastifyReply, answer: object): Promise<FastifyReply> {
  const { method, headers } = reply.request;
  const text = written(answer);
  if (method === 'GET' && isHeld(reply, (text.tag ??= hash('sha1', text.json, 'base64url'))))
    return reply.status(304).send();

  reply.type('application/json; charset=utf-8');
  if (text.json.length < COMPRESS_FROM || !ACCEPTS_GZIP.test(headers['accept-encoding'] ?? ''))
    return reply.send(text.json);
  text.compressed ??=
    text.json.length <= COMPRESS_HERE_UP_TO
      ? gzipSync(text.json, COMPRESSION)
      : await promisify(gzip)(text.json, COMPRESSION);
  return reply.header('content-encoding', 'gzip').send(text.compressed);
}

import { Serialised } from '../../db/serialised';
import { toJson } from '../../db/tables/common';

const ZERO = 0x30;
const POINT = 0x2e;
const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const MOST_DIGITS = 10;

const FIRST_BYTES = 16 * 1024;
const MOST_SPARE = 32;
const LARGEST_SPARE = 512 * 1024;

/** The buffers of answers that have been sent. New ones cost the collector more than writing them costs. */
const spare: Buffer[] = [];

/** JSON written straight into UTF-8, for an answer that is too large to build as a string first. */
export class JsonWriter {
  private buffer: Buffer = spare.pop() ?? Buffer.allocUnsafeSlow(FIRST_BYTES);
  private length = 0;

  /** Part of a JSON text. */
  text(part: string): this {
    this.length += this.withRoomFor(3 * part.length).write(part, this.length);
    return this;
  }

  /** The same, for a part that is encoded already. */
  bytes(part: Uint8Array): this {
    this.withRoomFor(part.length).set(part, this.length);
    this.length += part.length;
    return this;
  }

  string(value: string): this {
    const buffer = this.withRoomFor(value.length + 2);
    let end = this.length;
    buffer[end++] = QUOTE;
    for (let at = 0; at < value.length; at++) {
      const code = value.charCodeAt(at);
      if (code < 0x20 || code > 0x7e || code === QUOTE || code === BACKSLASH)
        return this.text(toJson(value));
      buffer[end++] = code;
    }
    buffer[end++] = QUOTE;
    this.length = end;
    return this;
  }

  /** A whole number from 0 to 2³¹ − 1. */
  count(value: number): this {
    const buffer = this.withRoomFor(MOST_DIGITS);
    for (let bound = 10; bound <= value; bound *= 10) this.length++;
    let at = this.length++;
    let rest = value | 0;
    do buffer[at--] = ZERO + (rest % 10);
    while ((rest = (rest / 10) | 0) > 0);
    return this;
  }

  /** A figure that has been rounded to one decimal, and is not negative. */
  figure(value: number): this {
    const tenths = (value * 10 + 0.5) | 0;
    this.count((tenths / 10) | 0);
    if (tenths % 10 === 0) return this;
    const buffer = this.withRoomFor(2);
    buffer[this.length++] = POINT;
    buffer[this.length++] = ZERO + (tenths % 10);
    return this;
  }

  /** Where the next part goes. */
  get place(): number {
    return this.length;
  }

  /** What has been written from a place on, to be written again. */
  since(place: number): Uint8Array {
    return new Uint8Array(this.buffer.buffer, place, this.length - place);
  }

  finish<T>(): Serialised<T> {
    const { buffer } = this;
    return new Serialised(buffer.subarray(0, this.length), () => {
      if (spare.length < MOST_SPARE && buffer.length <= LARGEST_SPARE) spare.push(buffer);
    });
  }

  private withRoomFor(more: number): Buffer {
    if (this.length + more > this.buffer.length) {
      const larger = Buffer.allocUnsafeSlow(Math.ceil(1.5 * (this.length + more)));
      this.buffer.copy(larger, 0, 0, this.length);
      this.buffer = larger;
    }
    return this.buffer;
  }
}

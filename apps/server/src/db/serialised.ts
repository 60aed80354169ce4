import { fromJson, type Json } from './tables/common';

/** An answer that is JSON already, as text or in UTF-8, for one that has a quicker way there than `JSON.stringify`. */
export class Serialised<T> {
  constructor(
    readonly json: Json<T> | Buffer,
    /** Hands the bytes back for another answer. Call it at most once, when nothing will read them again. */
    readonly release?: () => void
  ) {}

  toJSON(): T {
    return fromJson<T>(this.json.toString());
  }
}

import { fromJson, type Json } from './tables/common';

/** An answer that is JSON text already, for one that has a quicker way there than `JSON.stringify`. */
export class Serialised<T> {
  constructor(readonly text: Json<T>) {}

  toJSON(): T {
    return fromJson(this.text);
  }
}

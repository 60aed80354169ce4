import { fromJson, type Json } from './tables/common';

/** An answer that the database has written as JSON already. */
export class Serialised<T> {
  constructor(readonly json: Json<T>) {}

  toJSON(): T {
    return fromJson(this.json);
  }
}

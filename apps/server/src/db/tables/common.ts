/** `seq` orders rows by when they were stored, even within one millisecond. */
export interface Authored {
  id: string;
  createdBy: string;
  createdAt: string;
  seq: number;
}

/** JSON text that holds a `T`. */
export type Json<T> = string & { readonly holds?: T };

export const toJson = <T>(value: T): Json<T> => JSON.stringify(value);
export const fromJson = <T>(json: Json<T>): T => JSON.parse(json) as T;

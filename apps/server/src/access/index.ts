export type { Action } from './actions';
export * from './caller';
export { locate, type Located, type RecordKind } from './locate';
export * from './records';
export * from './uploads';

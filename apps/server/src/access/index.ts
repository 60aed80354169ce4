export type { Action } from './actions';
export * from './caller';
export { locate, type Located, type RecordKind } from './locate';
export * from './others';
export * from './records';
export * from './uploads';

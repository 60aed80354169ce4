export type { Action } from '@sprout/core';
export * from './assessments';
export * from './caller';
export * from './family';
export { locate, type Located, type RecordKind } from './locate';
export * from './others';
export * from './quality';
export * from './records';
export * from './uploads';

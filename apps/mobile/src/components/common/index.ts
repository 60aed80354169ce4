export { EmptyState, type EmptyStateProps } from './EmptyState';
export { FormSheet } from './FormSheet';
export { LoadingRows } from './LoadingRows';
export { NoAccess } from './NoAccess';
export { PagedList } from './PagedList';
export { PendingScreen } from './PendingScreen';
export { type QueryState, QueryView } from './QueryView';
export { Screen } from './Screen';

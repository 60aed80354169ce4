import { EmptyState } from '@/components/common';

export const RecordGone = () => (
  <EmptyState
    icon="remove-circle-outline"
    title="This is no longer there"
    message="A check goes when it is excused or its day is paused, and a record when it is discarded or withdrawn. There is nothing left to do on it."
  />
);

import { EmptyState } from './EmptyState';

export const NoAccess = () => (
  <EmptyState
    icon="lock-closed-outline"
    title="No access"
    message="Your role does not let you see this. Ask the principal if you need it."
  />
);

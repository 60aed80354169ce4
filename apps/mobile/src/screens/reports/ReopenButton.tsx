import { Button } from '@/components/ui';
import type { Report } from '@sprout/core';

import { useReopen } from './useReopen';

interface ReopenButtonProps {
  report: Report;
}

export const ReopenButton = ({ report }: ReopenButtonProps) => {
  const { reopen, busy } = useReopen(report);

  return (
    <Button
      title="Reopen assessment"
      variant="secondary"
      icon="lock-open-outline"
      loading={busy}
      onPress={() => void reopen()}
    />
  );
};

import { Button, InlineMessage } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import type { Report } from '@sprout/core';

import { useRelease } from './useRelease';

interface HeldNoticeProps {
  report: Report;
}

export const HeldNotice = ({ report: { id, comment } }: HeldNoticeProps) => {
  const { release, busy } = useRelease();

  return (
    <InlineMessage
      tone="mid"
      text="Held for the principal to read. The family cannot see it yet."
      action={
        useCan('report.release') && (
          <Button
            title="Release"
            variant="plain"
            compact
            loading={busy}
            onPress={() => void release([{ id, hasComment: !!comment.trim(), state: 'reviewed' }])}
          />
        )
      }
    />
  );
};

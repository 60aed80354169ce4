import { AttentionCard } from '@/components/attention/AttentionCard';
import { useQueueOverview } from '@/components/attention/useAttention';
import { KINDS } from '@/components/attention/wording';
import { EmptyState, Screen } from '@/components/common';
import { InlineMessage, ListRow, RowGroup, Titled } from '@/components/ui';
import { draftKey } from '@/services/sync/queue/draft';
import { useQueueSummary } from '@/store/queue';
import { dotted } from '@/utils/wording';

import { UnreadableCard } from './UnreadableCard';

export const NeedsAttentionScreen = () => {
  const { attention, waiting, unreadable } = useQueueOverview();
  const storageFailed = useQueueSummary(summary => summary.storageFailed);

  return (
    <Screen title="Needs attention">
      {storageFailed && (
        <InlineMessage text="This device could not store your latest changes. Keep Sprout open and free some space: it keeps trying." />
      )}
      {attention.map(target => (
        <AttentionCard key={draftKey(target)} target={target} />
      ))}
      {unreadable.map(key => (
        <UnreadableCard key={key} draftKey={key} />
      ))}
      {!storageFailed && attention.length + unreadable.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="high"
          title="Nothing needs your attention"
          message="If a change clashes with a colleague’s or cannot be sent, it waits for you here."
        />
      )}
      {waiting.length > 0 && (
        <Titled title="Waiting to be sent">
          <RowGroup>
            {waiting.map(({ target, finished }) => (
              <ListRow
                key={draftKey(target)}
                icon={KINDS[target.kind].icon}
                title={target.label}
                subtitle={dotted(
                  KINDS[target.kind].name,
                  finished && target.kind !== 'observation' && 'to be submitted'
                )}
              />
            ))}
          </RowGroup>
        </Titled>
      )}
    </Screen>
  );
};

import { View } from 'react-native';

import { RowGroup, Text, Titled } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { QualityRecord } from '@sprout/core';

interface RepliesProps {
  record: QualityRecord;
}

/** Which teachers have read a visit, and what they answered. */
export const Replies = ({ record: { acknowledgements, submittedAt } }: RepliesProps) => (
  <Titled title="Read by">
    {acknowledgements.length === 0 ? (
      <Text variant="caption" className="px-1">
        No teacher has acknowledged it yet.
      </Text>
    ) : (
      <RowGroup>
        {acknowledgements.map(({ userId, name, at, reply }) => (
          <View key={userId} className="gap-0.5 py-3">
            <Text variant="label" color="muted">
              {dotted(name, shortDay(at), at < (submittedAt ?? '') && 'before it was corrected')}
            </Text>
            {!!reply && <Text>{reply}</Text>}
          </View>
        ))}
      </RowGroup>
    )}
  </Titled>
);

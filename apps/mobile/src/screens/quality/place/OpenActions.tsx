import { useNavigation } from '@react-navigation/native';

import { QueryView } from '@/components/common';
import { dueMarker } from '@/components/quality/wording';
import { Badge, Button, InlineMessage, ListRow, RowGroup, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { dotted } from '@/utils/wording';
import { actionTitle } from '@sprout/core';

interface OpenActionsProps {
  classId: string;
}

const SHOWN = 5;

/** The earliest due, over every checklist. */
export const OpenActions = ({ classId }: OpenActionsProps) => {
  const navigation = useNavigation();
  const today = useToday();
  const { kindergartenId } = useMembership();
  const query = useApiQuery('listActionItems', {
    kindergartenId,
    classId,
    status: 'open',
    limit: SHOWN,
  });

  return (
    <Titled
      title="Open actions"
      action={
        <Button
          title="See all"
          label="See all action items"
          variant="plain"
          compact
          onPress={() => navigation.navigate('ActionItems', { classId })}
        />
      }
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <InlineMessage tone="high" text="No action item is open." />
          ) : (
            <RowGroup>
              {items.map(item => (
                <ListRow
                  key={item.id}
                  title={actionTitle(item)}
                  subtitle={dotted(
                    item.critical && 'Critical',
                    item.repeat && 'Repeat',
                    item.assigneeName
                  )}
                  trailing={<Badge {...dueMarker(item.dueOn, today)} />}
                  onPress={() => navigation.navigate('ActionItem', { actionId: item.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Titled>
  );
};

import { useNavigation } from '@react-navigation/native';

import { QueryView } from '@/components/common';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import { ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { countOf } from '@/utils/wording';
import { childLabels, type InputOf } from '@sprout/core';

interface LevelChildrenProps {
  title: string;
  indicator: string;
  input: InputOf<'getChildrenAtLevel'>;
  onClose: () => void;
}

/** The names behind one column of a spread, in the order of a register. */
export const LevelChildren = ({ title, indicator, input, onClose }: LevelChildrenProps) => {
  const navigation = useNavigation();
  const query = useApiQuery('getChildrenAtLevel', input);

  return (
    <Sheet visible title={title} onClose={onClose}>
      <Text color="muted">{indicator}</Text>
      <QueryView query={query}>
        {({ children, unseen }) => {
          const labelOf = childLabels(children.map(each => each.child));
          return (
            <>
              <RowGroup>
                {children.map(({ child, className, reportId }) => (
                  <ListRow
                    key={child.id}
                    title={labelOf(child)}
                    subtitle={input.classId ? undefined : className}
                    leading={<ChildAvatar child={child} />}
                    onPress={() => {
                      onClose();
                      navigation.navigate('Report', { reportId });
                    }}
                  />
                ))}
              </RowGroup>
              {unseen > 0 && (
                <Text variant="caption">
                  {`Not named: ${countOf(unseen, 'child', 'children')} now in another class.`}
                </Text>
              )}
            </>
          );
        }}
      </QueryView>
    </Sheet>
  );
};

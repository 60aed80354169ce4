import { QueryView, Screen } from '@/components/common';
import { useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';

import { MoveUpPlan } from './move-up/MoveUpPlan';

export const MoveUpScreen = () => {
  const { kindergartenId } = useMembership();
  const classes = useClasses().query;
  const children = useWholeList('listChildren', { kindergartenId });
  const terms = useWholeList('listTerms', { kindergartenId });
  const last = useApiQuery('getLastRollover', { id: kindergartenId });

  if (classes.data?.length && children.data && terms.data && last.data) {
    // A principal who is also a parent is listed her own child after it has left.
    const present = children.data.filter(child => !child.archived);
    return (
      <MoveUpPlan
        classes={classes.data}
        present={present}
        terms={terms.data}
        doneOn={last.data.doneOn}
      />
    );
  }
  return (
    <Screen title="Move up">
      <QueryView<unknown>
        query={[children, terms, last].find(query => !query.data) ?? classes}
        empty={{
          icon: 'people-outline',
          title: 'No classes yet',
          message: 'Add a class or import the roster first.',
        }}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
};

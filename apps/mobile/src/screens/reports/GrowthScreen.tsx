import { ChildBooks } from '@/components/books/ChildBooks';
import { QueryView, Screen } from '@/components/common';
import { ChildObservations } from '@/components/observations/ChildObservations';
import { Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import { useWholeList } from '@/hooks/useApiList';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';

import { ChildChooser } from './growth/ChildChooser';
import { ChildReports } from './growth/ChildReports';

const PARTS = choicesOf({
  reports: 'Reports',
  books: 'Growth books',
  observations: 'Observations',
});

export const GrowthScreen = ({ route: { params }, navigation }: RouteProps<'Growth'>) => {
  const query = useWholeList('listChildren', { kindergartenId: useMembership().kindergartenId });
  const family = query.data ?? [];
  const child =
    family.find(({ id }) => id === params?.childId) ??
    family.find(({ archived }) => !archived) ??
    family[0];
  const part = PARTS.find(({ value }) => value === params?.part)?.value ?? 'reports';

  if (!child) {
    return (
      <Screen title="Growth" onRefresh={query.refetch}>
        <QueryView
          query={query}
          empty={{
            icon: 'link-outline',
            title: 'No child is linked to you yet',
            message: 'Ask your child’s teacher or the principal to add you as a guardian.',
            action: { title: 'Check again', onPress: () => void query.refetch() },
          }}
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title="Growth"
      scroll={false}
      toolbar={
        <>
          <ChildChooser
            family={family}
            chosen={child}
            onChoose={childId => navigation.setParams({ childId })}
          />
          <Segmented
            options={PARTS}
            value={part}
            onChange={next => navigation.setParams({ part: next })}
          />
        </>
      }
    >
      {part === 'reports' && <ChildReports key={child.id} child={child} />}
      {part === 'books' && <ChildBooks key={child.id} childId={child.id} />}
      {part === 'observations' && <ChildObservations key={child.id} childId={child.id} />}
    </Screen>
  );
};

import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '@/components/common';
import { Button, Segmented } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import type { RouteProps } from '@/navigation/types';
import { refreshQueries } from '@/services/sync/query-client';

import { ActionList } from './actions/ActionList';
import { Checklists } from './Checklists';
import { Dashboard } from './dashboard/Dashboard';
import { useDashboard } from './dashboard/useDashboard';
import { VisitsDueSheet } from './dashboard/VisitsDueSheet';
import { StartSheet } from './records/StartSheet';
import type { QualityPart } from './routes';

const PARTS = choicesOf<QualityPart>({
  dashboard: 'Dashboard',
  checklists: 'Checklists',
  actions: 'Action items',
});

export const QualityScreen = ({ route, navigation }: RouteProps<'Quality'>) => {
  const part = PARTS.find(({ value }) => value === route.params?.part)?.value ?? 'dashboard';
  const scrollRef = useRef<ScrollView>(null);
  const [starting, setStarting] = useState<{ templateId?: string }>();
  const view = useDashboard(part === 'dashboard' || !!starting);
  const inspect = (templateId = view.template?.id) => setStarting({ templateId });

  const show = (next: QualityPart) => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    navigation.setParams({ part: next });
  };

  return (
    <Screen
      title="Quality"
      wide
      scroll={part !== 'actions'}
      scrollRef={scrollRef}
      onRefresh={() => refreshQueries()}
      action={<Button title="Inspect" compact onPress={inspect} />}
      toolbar={<Segmented options={PARTS} value={part} onChange={show} />}
    >
      {part === 'dashboard' && (
        <Dashboard
          view={view}
          onShow={show}
          onVisitsDue={() => navigation.setParams({ show: 'visitsDue' })}
        />
      )}
      {route.params?.show === 'visitsDue' && (
        <VisitsDueSheet onClose={() => navigation.setParams({ show: undefined })} />
      )}
      {part === 'checklists' && <Checklists onInspect={inspect} />}
      {part === 'actions' && <ActionList />}
      {starting && (
        <StartSheet
          kind="inspection"
          templateId={starting.templateId}
          hintFor={view.lastVisitText}
          onClose={() => setStarting(undefined)}
        />
      )}
    </Screen>
  );
};

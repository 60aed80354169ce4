import { QueryView, Screen } from '@/components/common';
import type { RouteProps } from '@/navigation/types';

import { QualityForm } from './quality/QualityForm';
import { useChecklist } from './quality/useChecklist';

export const QualityFormScreen = ({ route }: RouteProps<'QualityForm'>) => {
  const checklist = useChecklist(route.params);

  return checklist.data ? (
    <QualityForm key={route.params.recordId} {...checklist.data} />
  ) : (
    <Screen title="Checklist">
      <QueryView query={checklist}>{() => null}</QueryView>
    </Screen>
  );
};

import { QueryView, Screen } from '@/components/common';
import { RecordGone } from '@/components/quality/RecordGone';
import type { RouteProps } from '@/navigation/types';
import { statusOf } from '@/utils/failure';

import { QualityForm } from './quality/QualityForm';
import { useChecklist } from './quality/useChecklist';

export const QualityFormScreen = ({ route }: RouteProps<'QualityForm'>) => {
  const checklist = useChecklist(route.params);

  return checklist.data ? (
    <QualityForm key={route.params.recordId} {...checklist.data} />
  ) : (
    <Screen title="Checklist">
      {statusOf(checklist.error) === 404 ? (
        <RecordGone />
      ) : (
        <QueryView query={checklist}>{() => null}</QueryView>
      )}
    </Screen>
  );
};

import { CheckRow, RowGroup, Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useMembership } from '@/store/session';
import { announce } from '@/utils/announce';

export const ReviewSetting = () => {
  const { kindergartenId: id } = useMembership();
  const kindergarten = useApiQuery('getKindergarten', { id }).data;
  const update = useApiWrite('updateKindergarten');
  if (!kindergarten) return null;

  const change = async (reviewReports: boolean) =>
    announce(
      await update.run({ id, reviewReports }),
      reviewReports ? 'New reports will wait for you' : 'New reports will go out on Submit'
    );

  return (
    <Titled title="Setting">
      <RowGroup>
        <CheckRow
          title="Read reports before families do"
          subtitle="New reports wait here until you release them. Turning this off releases none of those that wait."
          checked={kindergarten.reviewReports}
          disabled={update.busy}
          onChange={on => void change(on)}
        />
      </RowGroup>
    </Titled>
  );
};

import { Button } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useDownload } from '@/hooks/useDownload';
import { confirm } from '@/store/overlays';

interface ArchiveButtonProps {
  childId: string;
}

const CONTENT =
  'You get one ZIP file with the reports, observations, published books and photos. It opens without Sprout.';
const LEFT_OUT =
  'It is for handing to the family, so it leaves out held reports and unshared home observations.';

export const ArchiveButton = ({ childId }: ArchiveButtonProps) => {
  const isStaff = useCan('book.write');
  const download = useDownload('getChildArchive');

  const start = async () => {
    const sure = await confirm({
      title: 'Download all records?',
      message: isStaff ? `${CONTENT} ${LEFT_OUT}` : CONTENT,
      confirmLabel: 'Download',
    });
    if (sure) await download.run({ id: childId });
  };

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      title="Download all records"
      loading={download.busy}
      onPress={start}
    />
  );
};

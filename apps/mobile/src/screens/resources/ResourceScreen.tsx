import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PendingScreen, Screen } from '@/components/common';
import { Button, IconButton } from '@/components/ui';
import { usePalette } from '@/config/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useDeletion } from '@/hooks/useDeletion';
import { useDownload } from '@/hooks/useDownload';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { uploadIdOf } from '@sprout/core';

import { articlePage } from './article/page';
import { SealedPage } from './article/SealedPage';

export const ResourceScreen = ({ route, navigation }: RouteProps<'Resource'>) => {
  const { resourceId } = route.params;
  const { userId } = useMembership();
  const writes = useCan('resource.write');
  const editsAny = useCan('resource.editAny');
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const query = useApiQuery('getResource', { id: resourceId });
  const download = useDownload('getUpload');
  const deletion = useDeletion('deleteResource');

  const resource = query.data;
  if (!resource) return <PendingScreen title="Resource" query={query} />;
  const { title, category, authorId, authorName, createdAt, fileUrl, fileName } = resource;
  const mayEdit = editsAny || (writes && authorId === userId);

  return (
    <Screen
      scroll={false}
      title={category}
      subtitle={dotted(authorName, shortDay(createdAt))}
      action={
        mayEdit && (
          <>
            <IconButton
              icon="trash-outline"
              label="Delete resource"
              color="muted"
              loading={deletion.busy}
              onPress={async () => (await deletion.run(resourceId)) && navigation.goBack()}
            />
            <IconButton
              icon="create-outline"
              label="Edit resource"
              onPress={() => navigation.navigate('ResourceEditor', { resourceId })}
            />
          </>
        )
      }
      footer={
        !!fileUrl && (
          <Button
            variant="secondary"
            icon="download-outline"
            title={fileName ?? 'Attachment'}
            label={`Download ${fileName ?? 'attachment'}`}
            loading={download.busy}
            onPress={() => download.run({ id: uploadIdOf(fileUrl) }, fileName ?? undefined)}
          />
        )
      }
    >
      <View
        className="mx-4 mt-1 flex-1 overflow-hidden rounded-xl bg-card"
        style={{ marginBottom: 16 + (fileUrl ? 0 : bottom) }}
      >
        <SealedPage label={title} html={articlePage(resource, palette, fontScale)} />
      </View>
    </Screen>
  );
};

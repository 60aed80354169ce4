import { View } from 'react-native';

import { PhotoProblem } from '@/components/photos/PhotoProblem';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Field, IconButton } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { noteField } from '@sprout/core';

import type { MessageContent } from './useOutbox';

export const NO_MESSAGE: MessageContent = { text: '', photoUrl: null };

export const isBlank = ({ text, photoUrl }: MessageContent): boolean => !text.trim() && !photoUrl;

interface ComposerProps {
  draft: MessageContent;
  onChange: (part: Partial<MessageContent>) => void;
  onSend: () => void;
}

export const Composer = ({ draft, onChange, onSend }: ComposerProps) => {
  const { pick, busy, problem } = usePhotoPicker(lost => {
    if (lost === draft.photoUrl) onChange({ photoUrl: null });
  });
  const error = noteField.safeParse(draft.text).error?.issues[0]?.message;

  const addPhoto = async () => {
    const [photoUrl] = await pick('library', 1);
    if (photoUrl) onChange({ photoUrl });
  };

  return (
    <>
      <PhotoProblem problem={problem} />
      {!!draft.photoUrl && (
        <View className="flex-row items-start">
          <PhotoStrip photos={[draft.photoUrl]} />
          <IconButton
            icon="close-circle"
            label="Remove photo"
            color="muted"
            onPress={() => onChange({ photoUrl: null })}
          />
        </View>
      )}
      <View className="-mx-2 flex-row items-end gap-1">
        <IconButton icon="image-outline" label="Add photo" loading={busy} onPress={addPhoto} />
        <Field
          label="Message"
          hideLabel
          multiline
          placeholder="Message"
          value={draft.text}
          error={error}
          onChangeText={text => onChange({ text })}
          style={{ minHeight: 44, maxHeight: 132 }}
          className="min-w-0 flex-1 web:[&_textarea]:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          label="Send"
          disabled={isBlank(draft) || !!error}
          onPress={onSend}
        />
      </View>
    </>
  );
};

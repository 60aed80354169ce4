import { ScrollView, View } from 'react-native';

import type { OpenQuestion } from '@/store/overlays';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DialogLayer } from './DialogLayer';
import { Text } from './Text';

interface ConfirmDialogProps {
  question: OpenQuestion;
}

export const ConfirmDialog = ({
  question: { title, message, confirmLabel, otherLabel, cancelLabel = 'Cancel', danger, answer },
}: ConfirmDialogProps) => (
  <DialogLayer label={title} onDismiss={() => answer('cancel')}>
    <View className="flex-1 items-center justify-center bg-scrim px-5 py-16">
      <View className="w-full max-w-form shrink gap-5 rounded-2xl bg-card p-5">
        <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-2">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
        </ScrollView>
        <ButtonRow>
          <Button
            title={otherLabel ?? cancelLabel}
            variant="secondary"
            onPress={() => answer(otherLabel ? 'other' : 'cancel')}
          />
          <Button
            title={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            onPress={() => answer('confirm')}
          />
        </ButtonRow>
        {!!otherLabel && (
          <Button title={cancelLabel} variant="secondary" onPress={() => answer('cancel')} />
        )}
      </View>
    </View>
  </DialogLayer>
);

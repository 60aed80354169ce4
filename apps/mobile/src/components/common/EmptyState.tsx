import { View } from 'react-native';

import { Avatar, Button, type IconName, Text } from '@/components/ui';
import type { Tone } from '@/config/theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** One line that says what to do next. */
  message?: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void; loading?: boolean };
}

export const EmptyState = ({ icon, title, message, tone, action }: EmptyStateProps) => (
  <View className="items-center gap-1.5 px-4 py-10">
    <Avatar icon={icon} size={64} tone={tone} />
    <Text role="heading" aria-level={2} variant="title" className="mt-2 max-w-full text-center">
      {title}
    </Text>
    {!!message && (
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
    )}
    {action && <Button {...action} className="mt-3 min-w-40" />}
  </View>
);

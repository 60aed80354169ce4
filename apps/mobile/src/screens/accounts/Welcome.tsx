import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardRoom } from '@/components/common/KeyboardRoom';
import { Card, Icon, Text } from '@/components/ui';
import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';

import { JoinLinkNote } from './JoinLinkNote';
import { PrivacyLink } from './PrivacyLink';

interface WelcomeProps {
  tagline: string;
  /** The line of links under the card. */
  links: ReactNode;
  children: ReactNode;
}

/** The frame of Sign in and Register: the logo over one card. */
export const Welcome = ({ tagline, links, children }: WelcomeProps) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardRoom>
      <ScrollView
        role="main"
        {...FIELD_SCROLLING}
        className="flex-1 bg-page"
        contentContainerClassName="grow justify-center px-6"
      >
        <View
          className="w-full max-w-form self-center"
          style={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 }}
        >
          <View className="mb-7 items-center">
            <View className="mb-3 h-[72px] w-[72px] items-center justify-center rounded-2xl bg-logo">
              <Icon name="leaf" size={38} color="on-logo" />
            </View>
            <Text role="heading" aria-level={1} variant="display">
              Sprout
            </Text>
            <Text color="muted" className="text-center">
              {tagline}
            </Text>
          </View>
          <Card bare className="gap-3.5 rounded-2xl p-5">
            <JoinLinkNote />
            {children}
          </Card>
          <View className="mt-2 flex-row flex-wrap items-center justify-center gap-x-1">
            {links}
          </View>
          <PrivacyLink />
        </View>
      </ScrollView>
    </KeyboardRoom>
  );
};

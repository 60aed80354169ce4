import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ConnectionBanner } from './ConnectionBanner';
import { KeyboardRoom } from './KeyboardRoom';
import { PinnedTop } from './PinnedTop';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Omit<ScreenHeaderProps, 'large'> {
  /** Pinned under the header: a segmented control, chips, a progress bar. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Lets tables and dashboards use more of a laptop's width. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen: a large title on a tab, and a way back anywhere else. */
export const Screen = ({
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  wide = false,
  onRefresh,
  children,
  ...header
}: ScreenProps) => {
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(onRefresh);
  const column = `w-full self-center ${wide ? 'max-w-wide' : 'max-w-page'}`;
  const bottomInset = inTab ? 0 : insets.bottom;

  return (
    <KeyboardRoom>
      <View
        role="main"
        className="flex-1 bg-page"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ConnectionBanner />
        <PinnedTop>
          <View className={`gap-3 px-4 pb-2 ${column}`}>
            <ScreenHeader {...header} large={inTab} />
            {toolbar}
          </View>
        </PinnedTop>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            {...FIELD_SCROLLING}
            refreshControl={refreshControl}
            tabIndex={0}
            className="flex-1"
            contentContainerClassName="grow"
          >
            <View
              className={`grow gap-3 px-4 pt-1 ${column}`}
              style={{ paddingBottom: 24 + (footer ? 0 : bottomInset) }}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
        {footer && (
          <View
            className="border-t border-line bg-card pt-3"
            style={{ paddingBottom: Math.max(bottomInset, 12) }}
          >
            <View className={`gap-2.5 px-4 ${column}`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardRoom>
  );
};

import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';

const MOST_OF_WINDOW = 0.42;

interface PinnedTopProps {
  children: ReactNode;
}

/** What stays above a screen's content. A long title or large text scrolls here, and leaves that room. */
export const PinnedTop = ({ children }: PinnedTopProps) => {
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const [overflows, setOverflows] = useState(false);

  return (
    <ScrollView
      {...FIELD_SCROLLING}
      tabIndex={overflows ? 0 : undefined}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={(_, height) => setOverflows(height > maxHeight)}
      className={`shrink-0 grow-0 ${overflows ? 'border-b border-edge' : ''}`}
      style={{ maxHeight }}
    >
      {children}
    </ScrollView>
  );
};

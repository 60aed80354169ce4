import {
  memo,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { FlatList, View } from 'react-native';

import { FIELD_SCROLLING } from '@/components/ui/fieldScrolling';

import { LineRow } from './LineRow';
import { RowPlaces } from './RowPlaces';

export interface LineListHandle {
  /** Brings a line to the top of the screen. */
  jumpTo: (index: number) => void;
}

interface LineListProps {
  ids: readonly string[];
  renderLine: (index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onTopLine?: (index: number) => void;
  ref?: Ref<LineListHandle>;
}

/**
 * Draws only the lines near the screen, so a tap costs the same on a form of any length. It recycles
 * no rows, which would scramble their order for the Tab key and for screen readers.
 */
export const LineList = memo(
  ({ ids, renderLine, header, footer, onTopLine, ref }: LineListProps) => {
    const list = useRef<FlatList<string>>(null);
    // The header and footer are rows too, so that they are measured like the lines.
    const keys = useMemo(() => ['header', ...ids.map(id => `line ${id}`), 'footer'], [ids]);
    const [places] = useState(() => new RowPlaces());
    useEffect(() => () => places.release(), [places]);
    useImperativeHandle(ref, () => ({
      jumpTo: index => places.jumpTo(index + 1, to => list.current?.scrollToOffset(to)),
    }));

    const contentOf = useCallback(
      (row: number): ReactNode => {
        if (row === 0) return <View className="gap-3 pb-1 pt-1">{header}</View>;
        if (row <= ids.length) return renderLine(row - 1);
        return <View className="gap-3 pb-6 pt-2">{footer}</View>;
      },
      [ids, header, renderLine, footer]
    );

    return (
      <FlatList
        ref={list}
        data={keys}
        keyExtractor={key => key}
        renderItem={({ item, index }) => (
          <LineRow rowKey={item} row={index} places={places} contentOf={contentOf} />
        )}
        getItemLayout={(_, index) => places.layoutOf(keys, index)}
        onScroll={event => {
          const row = places.scrolledTo(event.nativeEvent.contentOffset.y);
          if (row !== null) onTopLine?.(row - 1);
        }}
        onScrollBeginDrag={() => places.release()}
        scrollEventThrottle={50}
        initialNumToRender={8}
        maxToRenderPerBatch={2}
        windowSize={3}
        removeClippedSubviews={false}
        {...FIELD_SCROLLING}
        tabIndex={0}
        contentContainerClassName="web:touch-manipulation"
      />
    );
  }
);
LineList.displayName = 'LineList';

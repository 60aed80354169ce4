import { useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { type BookPage, captionOf } from '@/components/books/pages';
import { Icon, Text } from '@/components/ui';
import { MoveButtons } from '@/components/ui/MoveButtons';

/** Until the row has been measured. One line of each text keeps all rows equally high. */
const USUAL_HEIGHT = 64;

interface PageRowProps {
  page: BookPage;
  index: number;
  count: number;
  /** Where it would be if the page that is held were dropped now. */
  place: number;
  held: boolean;
  /** How many places it has been dragged, and null once it is let go. */
  onDrag: (places: number | null) => void;
  onMove: (places: number) => void;
}

export const PageRow = ({ page, index, count, place, held, onDrag, onMove }: PageRowProps) => {
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const [offset] = useState(() => new Animated.Value(0));
  const { title, subtitle } = captionOf(page);
  const withinList = (distance: number) =>
    Math.max(-index * height, Math.min(distance, (count - 1 - index) * height));

  const pan = Gesture.Pan()
    .runOnJS(true)
    // Sooner than the scroll view around it would take the touch.
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      offset.setValue(withinList(translationY));
      onDrag(Math.round(withinList(translationY) / height));
    })
    .onEnd(({ translationY }, dropped) => {
      if (dropped) onMove(Math.round(withinList(translationY) / height));
    })
    .onFinalize(() => onDrag(null));

  return (
    <Animated.View
      onLayout={event => setHeight(event.nativeEvent.layout.height || USUAL_HEIGHT)}
      style={{
        zIndex: held ? 1 : 0,
        transform: [{ translateY: held ? offset : (place - index) * height }],
      }}
    >
      <View
        className={`min-h-16 flex-row items-center rounded-xl border-field pr-1 ${held ? 'border-action bg-card' : 'border-transparent bg-transparent'}`}
      >
        <GestureDetector gesture={pan}>
          <View
            aria-hidden
            collapsable={false}
            testID={`handle-${index + 1}`}
            className="w-11 items-center justify-center self-stretch web:cursor-grab"
          >
            <Icon name="reorder-three" size={24} />
          </View>
        </GestureDetector>
        <View className="min-w-0 flex-1 py-2">
          <Text variant="strong" numberOfLines={1}>{`${place + 1}. ${title}`}</Text>
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <MoveButtons name={title} first={index === 0} last={index === count - 1} onMove={onMove} />
      </View>
    </Animated.View>
  );
};

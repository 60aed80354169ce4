import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { type BookPage, pageKey } from '@/components/books/pages';
import { Card, Text, Titled } from '@/components/ui';
import { shifted } from '@/utils/order';

import { PageRow } from './PageRow';

interface PageOrderProps {
  pages: readonly BookPage[];
  onChange: (pages: BookPage[]) => void;
}

export const PageOrder = ({ pages, onChange }: PageOrderProps) => {
  const [drag, setDrag] = useState<{ from: number; places: number } | null>(null);
  const order = drag ? shifted(pages, drag.from, drag.places) : pages;
  const places = new Map(order.map((page, place) => [page, place]));

  return (
    <Titled title="Page order">
      <Text variant="caption" className="px-1">
        {pages.length > 0
          ? 'Drag a page by its handle, or use the arrows.'
          : 'Tick reports and observations under Choose first.'}
      </Text>
      {/* The root view fills its parent unless it is given a style. */}
      <GestureHandlerRootView style={{ flexGrow: 0 }}>
        <Card bare className="rounded-xl">
          {pages.map((page, index) => (
            <PageRow
              key={pageKey(page)}
              page={page}
              index={index}
              count={pages.length}
              place={places.get(page) ?? index}
              held={drag?.from === index}
              onDrag={by => {
                if (by === null) setDrag(null);
                else if (drag?.places !== by) setDrag({ from: index, places: by });
              }}
              onMove={by => onChange(shifted(pages, index, by))}
            />
          ))}
        </Card>
      </GestureHandlerRootView>
    </Titled>
  );
};

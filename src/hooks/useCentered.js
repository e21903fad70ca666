import { useCallback, useEffect, useRef } from 'react';

/** Keeps the item `selectedKey` in the middle of a row that scrolls sideways. */
export function useCentered(selectedKey) {
  const row = useRef(null);
  const layouts = useRef(new Map());

  const center = useCallback(
    (animated) => {
      const item = layouts.current.get(selectedKey);
      const frame = layouts.current.get(row);
      if (!item || !frame) return;
      const x = Math.min(item.x, item.x + (item.width - frame.width) / 2);
      row.current?.scrollTo({ x: Math.max(0, x), animated });
    },
    [selectedKey],
  );
  useEffect(() => center(true), [center]);

  const measure = (key) => (event) => {
    layouts.current.set(key, event.nativeEvent.layout);
    center(false);
  };

  return { rowProps: { ref: row, onLayout: (event) => measure(row)(event) }, measure };
}

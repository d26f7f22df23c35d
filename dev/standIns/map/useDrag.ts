import {useState, type MouseEvent, type PointerEvent} from 'react';

import type {Point} from './projection';

const DRAG_THRESHOLD_PIXELS = 4;
const NO_OFFSET = {x: 0, y: 0};

interface DragCallbacks {
  onPress?: (event: MouseEvent) => void;
  onDragEnd?: (offset: Point) => void;
}

/** Tells presses from drags. `offset` is the distance of the drag in progress. */
export function useDrag({onPress, onDragEnd}: DragCallbacks) {
  const [origin, setOrigin] = useState<Point | null>(null);
  const [offset, setOffset] = useState<Point>(NO_OFFSET);

  function resetDrag() {
    setOrigin(null);
    setOffset(NO_OFFSET);
  }

  const handlers = {
    onPointerDown(event: PointerEvent) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      setOrigin({x: event.clientX, y: event.clientY});
    },
    onPointerMove(event: PointerEvent) {
      if (origin && onDragEnd) {
        setOffset({x: event.clientX - origin.x, y: event.clientY - origin.y});
      }
    },
    onPointerUp(event: PointerEvent) {
      if (!origin) {
        return;
      }
      const x = event.clientX - origin.x;
      const y = event.clientY - origin.y;
      resetDrag();
      if (Math.hypot(x, y) < DRAG_THRESHOLD_PIXELS) {
        onPress?.(event);
      } else {
        onDragEnd?.({x, y});
      }
    },
    onPointerCancel: resetDrag,
  };
  return {offset, handlers};
}

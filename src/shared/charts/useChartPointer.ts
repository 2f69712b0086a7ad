import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const TOUCH_TOOLTIP_TIMEOUT_MS = 4000;
const DRAG_THRESHOLD = 8;

/** Tracks the x coordinate of a tap, horizontal drag or hover. A vertical drag is left to scroll. */
export function useChartPointer() {
  const [touchX, setTouchX] = useState<number | null>(null);
  const [hoverX, setHoverX] = useState<number | null>(null);

  useEffect(() => {
    if (touchX === null) return;
    const timeout = setTimeout(() => setTouchX(null), TOUCH_TOOLTIP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [touchX]);

  function handleTouch({ x }: { x: number }) {
    setTouchX(x);
  }

  function handleHover({ x }: { x: number }) {
    setTouchX(null);
    setHoverX(x);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(handleTouch)
    .withTestId('chart-tap');
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(handleTouch);
  const hover = Gesture.Hover()
    .runOnJS(true)
    .onBegin(handleHover)
    .onUpdate(handleHover)
    .onFinalize(() => setHoverX(null));

  return {
    pointerX: touchX ?? hoverX,
    gesture: Gesture.Simultaneous(hover, Gesture.Race(drag, tap)),
  };
}

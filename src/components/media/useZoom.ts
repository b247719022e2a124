import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { motion } from '@/design-system';
import type { Size } from '@/domain/crop';

/** Multiples of the scale at which the content fills the viewport's width. */
const DOUBLE_TAP_ZOOM = 2;
const MAX_ZOOM = 5;

export interface Zoom {
  scale: SharedValue<number>;
  /** The offset of the content's centre from the viewport's centre, in points. */
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Limits the offsets, so that the content's edge does not move into the viewport. */
  animateTo(scale: number, offsetX: number, offsetY: number): void;
}

/** Pinch, pan and double-tap zoom for `content`, which is centred in `viewport` at scale 1. */
export function useZoom(content: Size, viewport: Size): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isZoomed = useDerivedValue(() => scale.get() > 1);
  const fullWidthScale = viewport.width / content.width;

  function setTransform(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const limitX = Math.max(0, (content.width * nextScale - viewport.width) / 2);
    const limitY = Math.max(0, (content.height * nextScale - viewport.height) / 2);
    const nextX = clamp(x, -limitX, limitX);
    const nextY = clamp(y, -limitY, limitY);
    scale.set(isAnimated ? withTiming(nextScale, motion.fade) : nextScale);
    offsetX.set(isAnimated ? withTiming(nextX, motion.fade) : nextX);
    offsetY.set(isAnimated ? withTiming(nextY, motion.fade) : nextY);
  }

  /** Keeps the content under the viewport point (`x`, `y`) where it is. */
  function zoomAround(nextScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const ratio = nextScale / scale.get();
    const focalX = x - viewport.width / 2;
    const focalY = y - viewport.height / 2;
    const nextX = focalX - (focalX - offsetX.get()) * ratio;
    const nextY = focalY - (focalY - offsetY.get()) * ratio;
    setTransform(nextScale, nextX, nextY, isAnimated);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_ZOOM * fullWidthScale);
      zoomAround(nextScale, focalX, focalY, false);
    },
  });
  const pan = usePanGesture({
    // At scale 1 a drag belongs to the scroll view around the image.
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      zoomAround(isZoomed.get() ? 1 : DOUBLE_TAP_ZOOM * fullWidthScale, x, y, true);
    },
  });

  return {
    scale,
    offsetX,
    offsetY,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animateTo: (nextScale, x, y) => setTransform(nextScale, x, y, true),
  };
}

import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ImageSize } from '../../domain/media';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** A swipe turns the page if, after this much inertia, it has covered a third of the width. */
const SWIPE_INERTIA_SECONDS = 0.15;

interface ViewerLayout extends ImageSize {
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  /** For the row of all pages. */
  pagerStyle: AnimatedStyle<ViewStyle>;
  /** For the current photo. */
  zoomStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise turns the page. */
export function useViewerGestures({
  width,
  height,
  index,
  photoCount,
  onIndexChange,
}: ViewerLayout): ViewerGestures {
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const pagerX = useSharedValue(-index * width);
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    zoom.set({ scale: 1, x: 0, y: 0 });
    pagerX.set(withTiming(-index * width));
  }, [index, pagerX, width, zoom]);

  /** Limits the offset, so that the zoomed page always covers the screen. */
  function clampZoom(scale: number, x: number, y: number): { scale: number; x: number; y: number } {
    'worklet';
    const maxX = ((scale - 1) * width) / 2;
    const maxY = ((scale - 1) * height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the zoom at `scale` that keeps the point under (`focalX`, `focalY`) in place. */
  function calculateZoom(scale: number, focalX: number, focalY: number): ReturnType<typeof clampZoom> {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    const x = focalX - width / 2;
    const y = focalY - height / 2;
    return clampZoom(scale, x - (x - current.x) * ratio, y - (y - current.y) * ratio);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(calculateZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      zoom.set(withTiming(calculateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => {
      isSwiping.set(zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY, translationX, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (numberOfPointers > 1) isSwiping.set(false);
      if (isSwiping.get()) pagerX.set(-index * width + translationX);
      else zoom.set(clampZoom(scale, x + changeX, y + changeY));
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * SWIPE_INERTIA_SECONDS;
      const step = isSwiping.get() && Math.abs(distance) > width / 3 ? -Math.sign(distance) : 0;
      const nextIndex = clamp(index + step, 0, photoCount - 1);
      pagerX.set(withTiming(-nextIndex * width));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const pagerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: pagerX.get() }] }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), pagerStyle, zoomStyle };
}

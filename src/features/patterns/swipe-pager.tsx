import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_MS } from '@/constants/dimensions';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 64;
/** A fling counts as the distance that it would cover in this time. */
const FLING_PROJECTION_SECONDS = 0.1;
const FADE_DISTANCE = 320;

type Props = {
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  children: ReactNode;
};

export function SwipePager({ hasPrevious, hasNext, onStep, children }: Props): ReactNode {
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasPage = translationX > 0 ? hasPrevious : hasNext;
      offset.set(translationX * (hasPage ? 0.6 : 0.15));
    })
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      const distance = translationX + velocityX * FLING_PROJECTION_SECONDS;
      const hasPage = distance > 0 ? hasPrevious : hasNext;
      if (isSuccess && hasPage && Math.abs(distance) >= PAGE_CHANGE_DISTANCE) {
        const step = distance > 0 ? -1 : 1;
        scheduleOnRN(onStep, step);
        // The new page enters from the opposite side.
        offset.set(step * PAGE_CHANGE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: TRANSITION_MS.in }));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / FADE_DISTANCE,
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}

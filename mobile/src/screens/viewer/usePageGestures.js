import { useEffect, useEffectEvent } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, Easing, useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../theme/tokens.js';

export const STEP_ZOOM = 2.5;
const MAX_ZOOM = 8;
const PAGE_MARGIN = 0.07;
const TURN_DISTANCE = 70;
const FLING_SECONDS = 0.1;
const EASE = { duration: motion.expand, easing: Easing.out(Easing.quad) };

/** Pinch and double-tap zoom about the fingers, panning within the page, and a swipe that turns an unzoomed page. */
export function usePageGestures({ stage, size, zoom, onZoom, onTurn }) {
  const scale = useSharedValue(1);
  const restingScale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const boundsAt = (side, factor) => {
    'worklet';
    const slack = Math.max(0, (size[side] * factor - stage[side]) / 2);
    return [-slack, slack];
  };

  // The offset that keeps the point under `focus` in place while the scale changes by `ratio`.
  const about = (side, offset, focus, ratio) => {
    'worklet';
    const fromCentre = focus - stage[side] / 2;
    return fromCentre - (fromCentre - offset) * ratio;
  };

  const settleAt = (factor, focusX, focusY) => {
    'worklet';
    const ratio = factor / scale.get();
    const [slackX, slackY] = [boundsAt('width', factor)[1], boundsAt('height', factor)[1]];
    x.set(withTiming(clamp(about('width', x.get(), focusX, ratio), -slackX, slackX), EASE));
    y.set(withTiming(clamp(about('height', y.get(), focusY, ratio), -slackY, slackY), EASE));
    scale.set(withTiming(factor, EASE));
    restingScale.set(factor);
    scheduleOnRN(onZoom, factor);
  };

  // The zoom button has no fingers to zoom about, so it starts where reading does.
  const followButton = useEffectEvent(
    () => zoom !== restingScale.get() && settleAt(zoom, stage.width * PAGE_MARGIN, 0),
  );
  useEffect(() => void followButton(), [zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      x.set(about('width', x.get(), focalX, scaleChange));
      y.set(about('height', y.get(), focalY, scaleChange));
      scale.set(scale.get() * scaleChange);
    })
    .onEnd(({ focalX, focalY }) => settleAt(clamp(scale.get(), 1, MAX_ZOOM), focalX, focalY));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const [slackX, slackY] = [boundsAt('width', scale.get())[1], boundsAt('height', scale.get())[1]];
      x.set(restingScale.get() === 1 ? x.get() + changeX : clamp(x.get() + changeX, -slackX, slackX));
      y.set(clamp(y.get() + changeY, -slackY, slackY));
    })
    .onEnd(({ translationX, velocityX, velocityY }, completed) => {
      if (restingScale.get() === 1) {
        const travel = translationX + velocityX * FLING_SECONDS;
        x.set(withTiming(0, EASE));
        if (completed && Math.abs(travel) > TURN_DISTANCE) scheduleOnRN(onTurn, -Math.sign(travel));
      } else if (completed) {
        x.set(withDecay({ velocity: velocityX, clamp: boundsAt('width', restingScale.get()) }));
        y.set(withDecay({ velocity: velocityY, clamp: boundsAt('height', restingScale.get()) }));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TURN_DISTANCE / 2)
    .onEnd((tap) => settleAt(restingScale.get() > 1 ? 1 : STEP_ZOOM, tap.x, tap.y));

  const placement = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), placement };
}

import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme';
import { clampTransform, fitSize, scaleTransform, UNZOOMED } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
}

/** Fills its parent. Supports pinch, pan and double tap. */
export function ZoomableImage({ uri, accessibilityLabel }: ZoomableImageProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const imageSize = fitSize(aspectRatio, frame);
  const transform = useSharedValue({ ...UNZOOMED });

  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  const pinch = usePinchGesture({
    onUpdate(event) {
      const scaled = scaleTransform(transform.get(), event.scaleChange, event, frame);
      transform.set(clampTransform(scaled, imageSize, frame));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, imageSize, frame));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate({ x, y }) {
      const scaled = scaleTransform(UNZOOMED, DOUBLE_TAP_SCALE, { focalX: x, focalY: y }, frame);
      const target =
        transform.get().scale > 1 ? UNZOOMED : clampTransform(scaled, imageSize, frame);
      transform.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [transform]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={zoomStyle}>
          <Image
            source={{ uri }}
            aria-label={accessibilityLabel}
            resizeMode="contain"
            // Android otherwise decodes the image at the view's size, which blurs when zoomed.
            resizeMethod="scale"
            style={imageSize}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

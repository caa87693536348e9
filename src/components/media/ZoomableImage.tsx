import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom, useImageResolution } from 'react-native-zoom-toolkit';

const MAX_ZOOM_SCALE = 5;

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
}

/** Fills its parent. Supports pinch, pan and double tap. */
export function ZoomableImage({ uri, accessibilityLabel }: ZoomableImageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { resolution } = useImageResolution({ uri });
  const aspectRatio = resolution ? resolution.width / resolution.height : 1;

  return (
    <View style={styles.frame}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <Image
          source={{ uri }}
          aria-label={accessibilityLabel}
          style={fitContainer(aspectRatio, { width, height })}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

import { MINUTE_MS } from '@lamplight/domain';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getLoadedData } from '../../hooks/loadState';
import { useIsOnline, useServices } from '../../hooks/useAppScope';
import { useFetch } from '../../hooks/useFetch';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';

const ADDRESS_STALE_TIME_MS = 10 * MINUTE_MS;

interface StoredImageProps {
  /** A URL that `MediaStore.upload` returned. */
  url?: string | null;
  /** A FileStore path. When the file exists it is used in place of `url`, so it shows offline. */
  localPath?: string;
  accessibilityLabel: string;
  /** A thumbnail is cropped to its frame, and leaves taps to its parent. */
  isThumbnail?: boolean;
  /** Sets the frame's size. */
  style?: StyleProp<ViewStyle>;
}

/** An uploaded or local image. A tap opens it full screen, with zoom. */
export function StoredImage({
  url,
  localPath,
  accessibilityLabel,
  isThumbnail = false,
  style,
}: StoredImageProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { fileStore, mediaStore } = useServices();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const uriState = useFetch(
    ['imageUri', url, localPath, retryCount],
    async () => {
      const localUri = localPath ? await fileStore.findUri(localPath) : null;
      return localUri ?? (url ? mediaStore.getUrl(url) : null);
    },
    { staleTime: ADDRESS_STALE_TIME_MS },
  );
  const uri = getLoadedData(uriState);
  const isReady = typeof uri === 'string' && uri !== failedUri;
  const hasFailed = !isReady && uriState.status !== 'loading';

  useEffect(() => {
    if (isOnline) {
      setFailedUri(null);
    }
  }, [isOnline]);

  function retryLoad(): void {
    setFailedUri(null);
    setRetryCount(retryCount + 1);
  }

  const content = (
    <>
      {hasFailed && <Icon icon={ImageOff} color="textSecondary" />}
      {!isReady && !hasFailed && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {isReady && (
        <Image
          source={{ uri }}
          aria-label={accessibilityLabel}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );

  if (isThumbnail) {
    return <View style={[styles.frame, style]}>{content}</View>;
  }
  return (
    <>
      <Touchable
        accessibilityLabel={
          hasFailed
            ? t('common.image.failed')
            : t('common.image.open', { label: accessibilityLabel })
        }
        onPress={hasFailed ? retryLoad : () => setIsViewerOpen(true)}
        style={[styles.frame, style ?? styles.defaultSize]}
      >
        {content}
        {hasFailed && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('common.image.failed')}
          </Text>
        )}
      </Touchable>
      {isReady && (
        <ImageViewer
          uri={uri}
          accessibilityLabel={accessibilityLabel}
          isVisible={isViewerOpen}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  defaultSize: { height: 200 },
}));

import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkColors, spacing, ThemeProvider } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Overlay } from '../overlay/Overlay';
import { Text } from '../Text';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  uri: string;
  accessibilityLabel: string;
  isVisible: boolean;
  onClose: () => void;
}

export function ImageViewer({
  uri,
  accessibilityLabel,
  isVisible,
  onClose,
}: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ThemeProvider colorScheme="dark">
      <Overlay
        isVisible={isVisible && isFocused}
        onClose={onClose}
        accessibilityLabel={accessibilityLabel}
        position="center"
        panelStyle={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <StatusBar barStyle="light-content" />
        <Row gap="md" style={styles.header}>
          <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
          <Text variant="caption" color="textSecondary" fill>
            {t('common.image.zoomHint')}
          </Text>
        </Row>
        <ZoomableImage uri={uri} accessibilityLabel={accessibilityLabel} />
      </Overlay>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: '100%', backgroundColor: darkColors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useAppScope';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="onFeature" />
      <Text variant="caption" weight="semibold" color="onFeature" fill>
        {message ?? t('common.offline.banner')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.feature,
  },
}));

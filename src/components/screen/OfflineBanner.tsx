import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useAppScope';
import { UserScopeContext } from '../../hooks/useUserScope';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // The banner also shows before sign-in. A change of role remounts every screen.
  const role = useContext(UserScopeContext)?.profileStore.getState().profile?.role;
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="onFeature" />
      <Text variant="caption" weight="semibold" color="onFeature" fill>
        {message ??
          t(role === 'student' ? 'common.offline.studentBanner' : 'common.offline.banner')}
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

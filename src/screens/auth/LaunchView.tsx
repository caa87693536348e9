import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen while the stored sign-in is read. */
export function LaunchView(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));

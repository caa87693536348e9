import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { closeDialog, useDialogStore, type Confirmation } from '../../store/dialogStore';
import { createThemedStyles, radii, spacing, ThemeProvider, useTheme } from '../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Overlay } from './Overlay';

function Dialog({
  confirmation,
  isVisible,
}: {
  confirmation: Confirmation;
  isVisible: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Overlay
      isVisible={isVisible}
      onClose={() => closeDialog(false)}
      accessibilityLabel={title}
      position="center"
      panelStyle={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
        <Column gap="sm" style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

/** Shows the dialog that `confirmAction` requests. */
export function DialogHost(): ReactNode {
  const { colorScheme } = useTheme();
  const { confirmation, resolve } = useDialogStore();

  useEffect(() => () => closeDialog(false), []);

  return (
    confirmation && (
      <ThemeProvider colorScheme={confirmation.isDark ? 'dark' : colorScheme}>
        <Dialog confirmation={confirmation} isVisible={resolve !== null} />
      </ThemeProvider>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '80%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { marginTop: spacing.md },
}));

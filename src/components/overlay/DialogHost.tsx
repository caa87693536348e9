import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { closeDialog, useDialogStore } from '../../store/dialogStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Overlay } from './Overlay';

/** Shows the dialog that `confirmAction` requests. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirmation, resolve } = useDialogStore();

  useEffect(() => () => closeDialog(false), []);

  if (confirmation === null) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Overlay
      isVisible={resolve !== null}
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Row, StoredImage, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

interface ReplyBubbleProps {
  /** Omitted for the user's own reply. */
  authorName?: string;
  text: string;
  image?: { url: string | null; localPath?: string };
  /** The time, or the status of an unsent reply. */
  children: ReactNode;
}

export function ReplyBubble({ authorName, text, image, children }: ReplyBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = authorName === undefined;

  return (
    <Row align="flex-start" style={isOwn ? styles.ownRow : styles.otherRow}>
      {!isOwn && <Avatar name={authorName} size={32} />}
      <Column gap="xs" style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {!isOwn && (
          <Text variant="caption" weight="semibold" color="accent">
            {authorName}
          </Text>
        )}
        {image && (
          <StoredImage
            {...image}
            accessibilityLabel={t('material.attachments.photo')}
            style={styles.image}
          />
        )}
        {text !== '' && (
          <Text variant="bodySmall" selectable>
            {text}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  ownRow: { justifyContent: 'flex-end', paddingLeft: spacing.xxl },
  otherRow: { paddingRight: spacing.lg },
  bubble: { flexShrink: 1, padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  ownBubble: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  otherBubble: {
    borderTopLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  image: { minWidth: 200, height: 170 },
}));

import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, IconLabel, Row, Text } from '../../components';
import { UnsentStatus } from '../../components/attachments/UnsentItem';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { TimelineEntry } from './buildTimeline';

const STATUS_STYLES = {
  failed: { icon: CircleAlert, color: 'error' },
  pending: { icon: Clock, color: 'textSecondary' },
  sent: { icon: Check, color: 'textSecondary' },
  seen: { icon: CheckCheck, color: 'info' },
} as const;

function getStatus({ unsentItem, isSeen }: TimelineEntry): keyof typeof STATUS_STYLES {
  if (unsentItem) {
    return unsentItem.failure ? 'failed' : 'pending';
  }
  return isSeen ? 'seen' : 'sent';
}

/** A message, after the day separator that it may start. */
export function MessageBubble({ entry }: { entry: TimelineEntry }): ReactNode {
  const { text, sentAt, isOwn, unsentItem, startsDay } = entry;
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const styles = useStyles();
  const status = getStatus(entry);

  return (
    <Column style={styles.entry}>
      {startsDay && (
        <Row justify="center" role="heading" style={styles.separator}>
          <Badge label={formatDay(sentAt)} />
        </Row>
      )}
      <Column
        gap="xs"
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.partner,
          status === 'failed' && styles.failed,
        ]}
      >
        <Text selectable>{text}</Text>
        <Row justify="flex-end">
          <Text variant="caption" color="textSecondary">
            {formatTime(sentAt)}
          </Text>
          {isOwn && <IconLabel {...STATUS_STYLES[status]} label={t(`chat.statuses.${status}`)} />}
        </Row>
        {unsentItem?.failure && <UnsentStatus item={unsentItem} />}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: { paddingTop: spacing.sm },
  separator: { paddingTop: spacing.sm },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  failed: { borderColor: colors.error, backgroundColor: colors.errorTint },
  partner: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));

import { formatRupees, type FeedItem } from '@lamplight/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from './formatters';

export interface FeedItemText {
  /** What happened, such as "Class cancelled". */
  headline: string;
  /** What it happened to. */
  title: string;
  /** Empty when there is nothing to add. */
  detail: string;
}

function describeTime(t: TFunction, formatters: Formatters, item: FeedItem): string | undefined {
  const { kind, eventAt, count } = item;
  if (eventAt === undefined) {
    return undefined;
  }
  const time = formatters.formatInlineDateTime(eventAt);
  switch (kind) {
    case 'class_scheduled':
    case 'class_changed':
    case 'class_cancelled':
    case 'class_starting_soon':
    case 'recording_ready':
      return count === undefined
        ? formatters.formatDateTime(eventAt)
        : t('notifications.details.series', { total: count, time });
    case 'test_published':
      return t('notifications.details.opens', { time });
    case 'assignment_created':
    case 'assignment_rescheduled':
      return t('notifications.details.due', { time });
    case 'invoice_issued':
      return t('notifications.details.due', { time: formatters.formatDate(eventAt) });
    default:
      return undefined;
  }
}

/** Builds the text of a feed row or a push message in the reader's language. */
export function describeFeedItem(
  t: TFunction,
  formatters: Formatters,
  item: FeedItem,
): FeedItemText {
  const { kind, title, body, wardName, amountPaise } = item;
  const isDoubt = kind === 'doubt_asked' || kind === 'doubt_answered';
  const details = [
    wardName,
    amountPaise === undefined ? undefined : formatRupees(amountPaise),
    describeTime(t, formatters, item),
    kind === 'parent_linked' ? t('notifications.details.parentAccess') : body,
  ];
  return {
    headline: t(`notifications.kinds.${kind}`),
    title: isDoubt ? t(`doubts.subjects.${title}`, { defaultValue: title }) : title,
    detail: details.filter(Boolean).join(' · '),
  };
}

import {
  NOTIFICATION_CATEGORY_BY_KIND,
  type NotificationCategory,
  type NotificationKind,
} from '@lamplight/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Radio from 'lucide-react-native/icons/radio';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Trophy from 'lucide-react-native/icons/trophy';
import Video from 'lucide-react-native/icons/video';
import type { IconType } from '../../components';
import type { Tone } from '../../theme';

interface NotificationStyle {
  icon: IconType;
  tone: Tone;
}

export const CATEGORY_STYLES: Record<NotificationCategory, NotificationStyle> = {
  classes: { icon: Video, tone: 'flagged' },
  tests: { icon: ClipboardList, tone: 'accent' },
  study: { icon: BookOpen, tone: 'success' },
  announcements: { icon: Megaphone, tone: 'info' },
  messages: { icon: MessageCircle, tone: 'accent' },
  fees: { icon: ReceiptIndianRupee, tone: 'error' },
};

const KIND_STYLES: Partial<Record<NotificationKind, NotificationStyle>> = {
  class_changed: { icon: CalendarClock, tone: 'flagged' },
  class_cancelled: { icon: CalendarX, tone: 'error' },
  class_live: { icon: Radio, tone: 'error' },
  recording_ready: { icon: CirclePlay, tone: 'flagged' },
  ranks_published: { icon: Trophy, tone: 'accent' },
  assignment_created: { icon: NotebookPen, tone: 'flagged' },
  assignment_rescheduled: { icon: CalendarClock, tone: 'flagged' },
  assignment_graded: { icon: NotebookPen, tone: 'success' },
  doubt_asked: { icon: MessageCircleQuestionMark, tone: 'info' },
  doubt_answered: { icon: MessageCircleQuestionMark, tone: 'success' },
  course_added: { icon: GraduationCap, tone: 'info' },
  batch_enrolled: { icon: GraduationCap, tone: 'success' },
  parent_linked: { icon: HeartHandshake, tone: 'accent' },
  payment_succeeded: { icon: CircleCheck, tone: 'success' },
  payment_failed: { icon: CircleAlert, tone: 'error' },
};

export function getKindStyle(kind: NotificationKind): NotificationStyle {
  return KIND_STYLES[kind] ?? CATEGORY_STYLES[NOTIFICATION_CATEGORY_BY_KIND[kind]];
}

import type { AnnouncementCategory } from '@lamplight/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Video from 'lucide-react-native/icons/video';
import type { IconType } from '../../components';
import type { Tone } from '../../theme';

export const CATEGORY_STYLES: Record<AnnouncementCategory, { icon: IconType; tone: Tone }> = {
  general: { icon: Megaphone, tone: 'info' },
  exam_date: { icon: CalendarDays, tone: 'error' },
  special_class: { icon: Video, tone: 'flagged' },
  event: { icon: PartyPopper, tone: 'accent' },
  course: { icon: GraduationCap, tone: 'success' },
};

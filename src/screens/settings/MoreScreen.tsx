import type { Role } from '@lamplight/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListRow,
  ProfileCard,
  RowGroup,
  Screen,
  ScrollContent,
  TabHeader,
} from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSignOut } from '../../hooks/useSignOut';
import { useProfile } from '../../hooks/useUserScope';

const LINKS = {
  Material: { icon: BookOpen, tone: 'info' },
  Assignments: { icon: NotebookPen, tone: 'flagged' },
  Performance: { icon: ChartLine, tone: 'success' },
  BatchPerformance: { icon: ChartLine, tone: 'success' },
  Attendance: { icon: CalendarCheck, tone: 'accent' },
  BatchAttendance: { icon: CalendarCheck, tone: 'accent' },
  Invoices: { icon: ReceiptIndianRupee, tone: 'error' },
  Announcements: { icon: Megaphone, tone: 'info' },
  AddWard: { icon: UserPlus, tone: 'accent' },
  DeletionRequests: { icon: UserX, tone: 'error' },
  Settings: { icon: Settings, tone: 'neutral' },
  Privacy: { icon: ShieldCheck, tone: 'neutral' },
} as const;

type LinkName = keyof typeof LINKS;

const LINKS_BY_ROLE: Record<Role, LinkName[]> = {
  student: ['Material', 'Assignments', 'Performance', 'Attendance', 'Invoices', 'Announcements'],
  teacher: ['Material', 'Assignments', 'BatchPerformance', 'BatchAttendance', 'Announcements'],
  parent: ['AddWard', 'Announcements'],
  admin: ['Announcements', 'DeletionRequests'],
};

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const profile = useProfile();
  const signOut = useSignOut();

  function renderLink(name: LinkName): ReactNode {
    return (
      <ListRow
        key={name}
        {...LINKS[name]}
        title={t(`settings.links.${name}`)}
        onPress={() => navigate(name)}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} />}>
      <ScrollContent>
        <ProfileCard
          profile={profile}
          action={
            <IconButton
              icon={Pencil}
              tone="primary"
              accessibilityLabel={t('settings.editProfile')}
              onPress={() => navigate('EditProfile')}
            />
          }
        />
        <RowGroup>{LINKS_BY_ROLE[profile.role].map(renderLink)}</RowGroup>
        <RowGroup>
          {renderLink('Settings')}
          {renderLink('Privacy')}
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('auth.signOut.action')}
            trailing={null}
            onPress={signOut.run}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

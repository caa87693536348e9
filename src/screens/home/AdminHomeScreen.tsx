import { useIsFocused } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  RowGroup,
  Screen,
  ScrollContent,
  SectionGroup,
  SectionHeader,
  Skeleton,
  StateView,
  StatRow,
} from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useFetch } from '../../hooks/useFetch';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { radii } from '../../theme';
import { FirstBatchNotice } from '../admin/FirstBatchNotice';
import { TeacherlessBatchesRow } from '../admin/TeacherlessBatchesRow';
import { UnenrolledStudentsRow } from '../admin/UnenrolledStudentsRow';
import { DeletionRequestsRow } from '../deletion/DeletionRequestsRow';
import { AdminFeeRows } from '../fees/AdminFeeRows';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';
import { useHasBeenOnline } from './useHasBeenOnline';

const COUNTED_ROLES = ['student', 'teacher', 'parent'] as const;

function PeopleCounts(): ReactNode {
  const { t } = useTranslation();
  const { people } = useServices();
  // Counts cannot be listened to, so they are fetched again each time the tab gains focus.
  const state = useFetch(
    ['peopleCounts'],
    useIsFocused() ? () => Promise.all(COUNTED_ROLES.map(people.countPeople)) : null,
  );

  return (
    <StateView isCompact state={state} skeleton={<Skeleton height={78} radius={radii.feature} />}>
      {counts => (
        <Card variant="feature">
          <StatRow
            isOnFeature
            stats={COUNTED_ROLES.map((role, index) => ({
              value: String(counts[index]),
              label: t(`admin.people.filters.${role}`),
            }))}
          />
        </Card>
      )}
    </StateView>
  );
}

export function AdminHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const hasBeenOnline = useHasBeenOnline();

  return (
    <Screen header={<HomeHeader />}>
      <ScrollContent>
        {hasBeenOnline && <FirstBatchNotice />}
        {hasBeenOnline && <PeopleCounts />}
        <Shortcuts
          shortcuts={[
            {
              label: t('admin.batches.new'),
              icon: GraduationCap,
              tone: 'info',
              onPress: () => navigate('BatchEditor'),
            },
            {
              label: t('admin.person.newInvoice'),
              icon: ReceiptIndianRupee,
              tone: 'success',
              onPress: () => navigate('NewInvoice'),
            },
            {
              label: t('admin.home.announce'),
              icon: Megaphone,
              tone: 'flagged',
              onPress: () => navigate('NewAnnouncement'),
            },
          ]}
        />
        <SectionHeader title={t('home.waiting')} />
        {hasBeenOnline ? (
          <SectionGroup>
            <RowGroup>
              <UnenrolledStudentsRow />
              <AdminFeeRows />
              <DeletionRequestsRow />
              <TeacherlessBatchesRow />
            </RowGroup>
          </SectionGroup>
        ) : (
          <StateView state={{ status: 'offline' }}>{() => null}</StateView>
        )}
      </ScrollContent>
    </Screen>
  );
}

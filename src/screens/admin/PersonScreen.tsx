import { formatPhone, type ContactDetails, type UserProfile } from '@lamplight/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListRow,
  ProfileCard,
  RowGroup,
  RowSkeleton,
  Skeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
  StateView,
} from '../../components';
import { combineLoadStates, mapLoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/types';
import { combineSubscriptions } from '../../services/subscription';
import { radii } from '../../theme';
import { DueInvoiceRows } from '../fees/DueInvoiceRows';
import { ParentLinksSection } from '../parent/ParentLinksSection';
import { PersonBatches } from './PersonBatches';
import { RoleField } from './RoleField';

function Wards({ wardIds }: { wardIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { push } = useMainNavigation();
  const { people } = useServices();
  const state = useSubscription(['wards', wardIds], () =>
    combineSubscriptions(wardIds.map(people.subscribeToContactDetails)),
  );

  return (
    <>
      <SectionHeader title={t('admin.person.children')} />
      <RowGroup>
        <StateView
          isCompact
          state={mapLoadState(state, wards => wards.filter(ward => ward !== null))}
          empty={{
            icon: UserRound,
            title: t('admin.person.noChildren'),
            message: t('admin.person.noChildrenHint'),
          }}
        >
          {wards =>
            wards.map(({ id, name }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                onPress={() => push('Person', { userId: id })}
              />
            ))
          }
        </StateView>
      </RowGroup>
    </>
  );
}

function PersonDetails({
  person,
  contact,
}: {
  person: UserProfile;
  contact: ContactDetails;
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { id: studentId, role } = person;

  return (
    <>
      <ProfileCard profile={person} />
      <RowGroup>
        {contact.phone && (
          <ListRow
            icon={Phone}
            tone="success"
            title={formatPhone(contact.phone)}
            subtitle={t('auth.phone.label')}
          />
        )}
        {contact.email && (
          <ListRow icon={Mail} tone="info" title={contact.email} subtitle={t('auth.email.label')} />
        )}
        <ListRow
          icon={CalendarCheck}
          tone="flagged"
          title={formatDate(person.createdAt)}
          subtitle={t('admin.person.joined')}
        />
      </RowGroup>
      <RoleField person={person} />
      {(role === 'student' || role === 'teacher') && <PersonBatches person={person} />}
      {role === 'parent' && <Wards wardIds={person.wardIds} />}
      {role === 'student' && (
        <>
          <ParentLinksSection studentId={studentId} studentName={person.name} />
          <SectionHeader
            title={t('common.tabs.Fees')}
            action={{
              label: t('admin.person.newInvoice'),
              onPress: () => navigate('NewInvoice', { studentId }),
            }}
          />
          <RowGroup>
            <DueInvoiceRows studentId={studentId} />
          </RowGroup>
        </>
      )}
    </>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const { users, people } = useServices();
  const states = combineLoadStates({
    person: useSubscription(['person', userId], () => users.subscribeToProfile(userId)),
    contact: useSubscription(['contact', userId], () => people.subscribeToContactDetails(userId)),
  });

  return (
    <Screen header={<ScreenHeader title={t('admin.person.title')} />}>
      <ScrollContent>
        <StateView
          state={mapLoadState(
            states,
            ({ person, contact }) => person && contact && { person, contact },
          )}
          skeleton={
            <>
              <Skeleton height={96} radius={radii.feature} />
              <RowSkeleton count={4} />
            </>
          }
        >
          {details => <PersonDetails {...details} />}
        </StateView>
      </ScrollContent>
    </Screen>
  );
}

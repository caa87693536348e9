import type { Batch } from '@lamplight/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Divider,
  IconButton,
  ItemList,
  ListRow,
  RowSkeleton,
  Screen,
  Skeleton,
  ScreenHeader,
  SectionHeader,
  StateView,
  StatRow,
  Text,
  wrapInScrollContent,
} from '../../components';
import { getLoadedData } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePagedSubscription, useSubscription } from '../../hooks/useSubscription';
import type { ScreenProps } from '../../navigation/types';
import { radii } from '../../theme';
import { useUnenrolStudent } from './useEnrolment';

function BatchSummary({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="feature">
      <StatRow
        isOnFeature
        stats={[
          {
            value: String(batch.studentCount),
            label: t('admin.batches.studentLabel', { count: batch.studentCount }),
          },
          {
            value: String(batch.teacherIds.length),
            label: t('admin.batches.teacherLabel', { count: batch.teacherIds.length }),
          },
        ]}
      />
      <Divider color="featureFill" />
      <Text variant="bodySmall" color="onFeatureSecondary" align="center">
        {Object.values(batch.teacherNames).sort().join(' · ') || t('admin.batches.noTeacher')}
      </Text>
    </Card>
  );
}

function Roster({ batch }: { batch: Batch }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { batches } = useServices();
  const unenrolStudent = useUnenrolStudent();
  const page = usePagedSubscription(['roster', batch.id], maxCount =>
    batches.subscribeToEnrolments(batch.id, maxCount),
  );

  return (
    <ItemList
      {...page}
      header={
        <>
          <BatchSummary batch={batch} />
          <SectionHeader
            title={t('admin.people.filters.student')}
            action={
              batch.studentCount > 0
                ? {
                    label: t('admin.batches.invoice'),
                    onPress: () => navigate('NewInvoice', { batchId: batch.id }),
                  }
                : undefined
            }
          />
        </>
      }
      empty={{
        icon: Users,
        title: t('admin.batches.noStudents.title'),
        message: t('admin.batches.noStudents.message'),
      }}
      renderItem={({ studentId, studentName, enrolledAt }) => (
        <ListRow
          leading={<Avatar name={studentName} />}
          title={studentName}
          subtitle={t('admin.enrolment.since', { date: formatDate(enrolledAt) })}
          onPress={() => navigate('Person', { userId: studentId })}
          action={
            <IconButton
              icon={UserMinus}
              accessibilityLabel={t('admin.enrolment.removeNamed', { name: studentName })}
              onPress={() =>
                unenrolStudent.run({
                  batchId: batch.id,
                  batchName: batch.name,
                  studentId,
                  studentName,
                })
              }
            />
          }
        />
      )}
    />
  );
}

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>): ReactNode {
  const { batchId } = route.params;
  const { t } = useTranslation();
  const { batches } = useServices();
  const state = useSubscription(['batch', batchId], () => batches.subscribeToBatch(batchId));
  const batch = getLoadedData(state);

  return (
    <Screen
      header={
        <ScreenHeader
          title={batch?.name ?? t('common.batch')}
          subtitle={batch?.courseTitle}
          actions={
            batch && (
              <IconButton
                icon={Pencil}
                accessibilityLabel={t('admin.batches.edit')}
                onPress={() => navigation.navigate('BatchEditor', { batch })}
              />
            )
          }
        />
      }
      footer={
        batch && (
          <Button
            fill
            icon={UserPlus}
            label={t('admin.enrolment.addStudents')}
            onPress={() => navigation.navigate('AddStudents', { batchId, batchName: batch.name })}
          />
        )
      }
    >
      <StateView
        state={state}
        skeleton={
          <>
            <Skeleton height={124} radius={radii.feature} />
            <RowSkeleton count={4} />
          </>
        }
        wrapPlaceholder={wrapInScrollContent}
      >
        {loadedBatch => <Roster batch={loadedBatch} />}
      </StateView>
    </Screen>
  );
}

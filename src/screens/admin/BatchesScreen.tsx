import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  IconButton,
  IconCircle,
  IconLabel,
  ItemList,
  ListRow,
  PillGroup,
  Row,
  Screen,
  TabHeader,
  Text,
} from '../../components';
import { useServices } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePagedSubscription } from '../../hooks/useSubscription';

const SECTIONS = ['batches', 'courses'] as const;

function BatchList(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const page = usePagedSubscription(['allBatches'], useServices().batches.subscribeToAllBatches);

  return (
    <ItemList
      {...page}
      empty={{
        icon: GraduationCap,
        title: t('admin.batches.empty.title'),
        message: t('admin.batches.empty.message'),
        action: {
          label: t('admin.batches.new'),
          icon: Plus,
          onPress: () => navigate('BatchEditor'),
        },
      }}
      renderItem={batch => (
        <Card
          accessibilityLabel={`${batch.name}, ${batch.courseTitle}`}
          onPress={() => navigate('Batch', { batchId: batch.id })}
        >
          <Row gap="md">
            <IconCircle icon={GraduationCap} />
            <Column gap="none" fill>
              <Text variant="subheading">{batch.name}</Text>
              <Text variant="caption" color="textSecondary">
                {batch.courseTitle}
              </Text>
            </Column>
          </Row>
          <Row gap="md" wrap>
            <IconLabel
              icon={Users}
              label={t('admin.batches.studentCount', { count: batch.studentCount })}
            />
            <IconLabel
              icon={UserRound}
              label={
                Object.values(batch.teacherNames).sort().join(', ') || t('admin.batches.noTeacher')
              }
              color={batch.teacherIds.length > 0 ? 'textSecondary' : 'error'}
            />
          </Row>
        </Card>
      )}
    />
  );
}

function CourseList(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const page = usePagedSubscription(['allCourses'], useServices().batches.subscribeToAllCourses);

  return (
    <ItemList
      {...page}
      empty={{
        icon: BookOpen,
        title: t('admin.courses.empty.title'),
        message: t('admin.courses.empty.message'),
        action: {
          label: t('admin.courses.new'),
          icon: Plus,
          onPress: () => navigate('CourseEditor'),
        },
      }}
      renderItem={course => (
        <ListRow
          icon={BookOpen}
          tone="info"
          title={course.title}
          subtitle={course.description}
          trailing={course.active ? undefined : <Badge label={t('admin.courses.inactive')} />}
          onPress={() => navigate('CourseEditor', { course })}
        />
      )}
    />
  );
}

export function BatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('batches');

  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t('common.tabs.Batches')}
            actions={
              <IconButton
                icon={Plus}
                tone="primary"
                accessibilityLabel={t(`admin.${section}.new`)}
                onPress={() =>
                  section === 'batches' ? navigate('BatchEditor') : navigate('CourseEditor')
                }
              />
            }
          />
          <PillGroup
            options={SECTIONS.map(value => ({ value, label: t(`admin.${value}.title`) }))}
            value={section}
            onChange={setSection}
          />
        </>
      }
    >
      {section === 'batches' ? <BatchList /> : <CourseList />}
    </Screen>
  );
}

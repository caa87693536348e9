import { filterBySubject, groupMaterials, sortMaterials, type Material } from '@lamplight/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemList, Screen, ScreenHeader, Text } from '../../components';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/types';
import { materialSender } from '../../store/outbox/studySenders';
import { spacing } from '../../theme';
import { AddMaterialButton } from './AddMaterialButton';
import { MaterialRow } from './MaterialRow';
import { UnsentMaterials } from './UnsentMaterials';
import { useStoredMaterials } from './useCourseMaterials';

type TopicRow = Material | { id: string; type: 'topic'; name: string };

function buildTopicRows(materials: Material[]): TopicRow[] {
  return groupMaterials(materials, 'topic').flatMap((topic): TopicRow[] => [
    { id: `topic/${topic.name}`, type: 'topic', name: topic.name },
    ...sortMaterials(topic.materials),
  ]);
}

/** A subject's files by topic. The Material screen under it keeps the course in sync. */
export function MaterialSubjectScreen({ route }: ScreenProps<'MaterialSubject'>): ReactNode {
  const { courseId, subject } = route.params;
  const { t } = useTranslation();
  const materials = useStoredMaterials(courseId);
  const unsentItems = useOutboxItems(materialSender);
  const rows = useMemo(
    () => buildTopicRows(filterBySubject(materials ?? [], subject)),
    [materials, subject],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={subject}
          actions={<AddMaterialButton courseId={courseId} subject={subject} />}
        />
      }
    >
      <ItemList
        state={{ status: 'content', data: rows }}
        header={unsentItems.length > 0 && <UnsentMaterials items={unsentItems} />}
        empty={{
          icon: BookOpen,
          title: t('material.empty.subjects.title'),
          message: t('material.empty.subjectMessage'),
        }}
        getItemType={row => row.type}
        renderItem={row =>
          row.type === 'topic' ? (
            <Text variant="label" color="textSecondary" role="heading" style={styles.topic}>
              {row.name}
            </Text>
          ) : (
            <MaterialRow material={row} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { marginTop: spacing.sm, marginBottom: -spacing.xs } });

import { isRecentlyUpdated, type MaterialGroup } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { getSubjectStyle } from '../../components/study/subjectStyles';
import { useAppScope } from '../../hooks/useAppScope';
import { useMainNavigation } from '../../hooks/useMainNavigation';

interface SubjectRowProps {
  courseId: string;
  subject: MaterialGroup;
}

export function SubjectRow({ courseId, subject: { name, materials } }: SubjectRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const currentTime = useAppScope().serverClock.getTime();
  const topicCount = new Set(materials.map(({ topic }) => topic.toLowerCase())).size;
  const updatedCount = materials.filter(material =>
    isRecentlyUpdated(material, currentTime),
  ).length;
  const subtitle = [
    t('material.topicCount', { count: topicCount }),
    t('material.fileCount', { count: materials.length }),
    // A badge would leave too little width for a long name at a large text size.
    ...(updatedCount > 0 ? [t('material.updatedCount', { total: updatedCount })] : []),
  ].join(' · ');

  return (
    <ListRow
      {...getSubjectStyle(name)}
      title={name}
      subtitle={subtitle}
      subtitleColor={updatedCount > 0 ? 'accent' : undefined}
      onPress={() => navigate('MaterialSubject', { courseId, subject: name })}
    />
  );
}

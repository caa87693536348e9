import { isRecentlyUpdated, type MaterialGroup } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../components';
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
  const isUpdated = materials.some(material => isRecentlyUpdated(material, currentTime));
  const subtitle = [
    t('material.topicCount', { count: topicCount }),
    t('material.fileCount', { count: materials.length }),
  ].join(' · ');

  return (
    <ListRow
      {...getSubjectStyle(name)}
      title={name}
      subtitle={subtitle}
      accessibilityLabel={[name, subtitle, ...(isUpdated ? [t('material.updated')] : [])].join(
        ', ',
      )}
      trailing={isUpdated ? <Badge tone="accent" label={t('material.updated')} /> : undefined}
      onPress={() => navigate('MaterialSubject', { courseId, subject: name })}
    />
  );
}

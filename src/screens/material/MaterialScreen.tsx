import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ItemList,
  PillGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  SearchField,
  SelectField,
  type EmptyStateProps,
} from '../../components';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useOutboxItems } from '../../hooks/useOutbox';
import { useProfile } from '../../hooks/useUserScope';
import { materialSender } from '../../store/outbox/studySenders';
import { AddMaterialButton } from './AddMaterialButton';
import { MaterialRow } from './MaterialRow';
import { SubjectRow } from './SubjectRow';
import { UnsentMaterials } from './UnsentMaterials';
import { useCourseTitles } from './useCourseMaterials';
import { LIBRARY_VIEWS, useLibraryRows, type LibraryView } from './useLibraryRows';

const EMPTY_ICONS = { subjects: BookOpen, updated: Sparkles, saved: Download, search: SearchX };

interface CourseLibraryProps {
  courseId: string;
  onChangeCourse: (courseId: string) => void;
}

function CourseLibrary({ courseId, onChangeCourse }: CourseLibraryProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { role } = useProfile();
  const courseTitles = useCourseTitles();
  const [view, setView] = useState<LibraryView>('subjects');
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText.trim());
  const state = useLibraryRows(courseId, view, searchText);
  const unsentItems = useOutboxItems(materialSender);

  function getEmptyState(): EmptyStateProps {
    const name = searchText === '' ? view : 'search';
    const emptyState = {
      icon: EMPTY_ICONS[name],
      title: t(`material.empty.${name}.title`),
      message: t(`material.empty.${name}.message`),
    };
    if (name !== 'subjects' || role !== 'teacher') {
      return emptyState;
    }
    const onPress = (): void => navigate('NewMaterial', { courseId });
    return {
      ...emptyState,
      message: t('material.empty.teacherMessage'),
      action: { label: t('material.add'), icon: Plus, onPress },
    };
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            title={t('material.title')}
            subtitle={courseTitles.size === 1 ? courseTitles.get(courseId) : undefined}
            actions={<AddMaterialButton courseId={courseId} />}
          />
          {courseTitles.size > 1 && (
            <SelectField
              label={t('material.course')}
              isLabelHidden
              options={[...courseTitles].map(([value, label]) => ({ value, label }))}
              value={courseId}
              onChange={onChangeCourse}
            />
          )}
          <SearchField label={t('material.search')} value={typedText} onChangeText={setTypedText} />
          <PillGroup
            options={LIBRARY_VIEWS.map(value => ({ value, label: t(`material.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      <ItemList
        key={`${courseId}/${view}/${searchText}`}
        state={state}
        header={unsentItems.length > 0 && <UnsentMaterials items={unsentItems} />}
        empty={
          unsentItems.length > 0 && view === 'subjects' && searchText === ''
            ? null
            : getEmptyState()
        }
        getItemType={row => row.type}
        renderItem={row =>
          row.type === 'subject' ? (
            <SubjectRow courseId={courseId} subject={row.group} />
          ) : (
            <MaterialRow material={row} showsTopic />
          )
        }
      />
    </Screen>
  );
}

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { courseIds } = useProfile();
  const [selectedCourseId, setSelectedCourseId] = useState<string>();
  const courseId = courseIds.find(id => id === selectedCourseId) ?? courseIds[0];

  if (courseId !== undefined) {
    return <CourseLibrary courseId={courseId} onChangeCourse={setSelectedCourseId} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('material.title')} />}>
      <ScrollContent>
        <EmptyState
          icon={BookOpen}
          title={t('material.empty.subjects.title')}
          message={t('material.empty.noCourseMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

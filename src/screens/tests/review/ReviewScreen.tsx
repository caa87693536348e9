import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  PillGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
} from '../../../components';
import { QuestionPage } from '../../../components/questions';
import type { ScreenProps } from '../../../navigation/types';
import { AskDoubtButton } from '../common/AskDoubtButton';
import { PreviousButton } from '../common/QuestionControls';
import { QuestionSkeleton } from '../common/QuestionSkeleton';
import { ReviewedQuestion } from './ReviewedQuestion';
import { filterReviewItems, type ReviewFilter } from './reviewItems';
import { ReviewPalette } from './ReviewPalette';
import { useReview, type Review } from './useReview';
import { useReviewCursor } from './useReviewCursor';

function ReviewPager({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { test, studentName, items } = review;
  const cursor = useReviewCursor(items);
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const { question, questionIndex } = cursor.item;

  function getFilterLabel(filter: ReviewFilter): string {
    return filter === 'all'
      ? t('common.all')
      : `${t(`tests.review.states.${filter}`)} ${filterReviewItems(items, filter).length}`;
  }

  return (
    <Screen
      hasGradient={false}
      header={
        <>
          <ScreenHeader
            title={t('tests.review.title')}
            subtitle={studentName ?? undefined}
            actions={
              <IconButton
                icon={LayoutGrid}
                accessibilityLabel={t('tests.palette.title')}
                onPress={() => setIsPaletteOpen(true)}
              />
            }
          />
          <PillGroup
            options={cursor.filters.map(value => ({ value, label: getFilterLabel(value) }))}
            value={cursor.filter}
            onChange={cursor.selectFilter}
          />
        </>
      }
      footer={
        <>
          <PreviousButton isDisabled={cursor.isFirst} onPress={() => cursor.moveBy(-1)} />
          <AskDoubtButton test={test} question={question} />
          {cursor.isLast ? (
            <Button fill variant="strong" label={t('common.done')} onPress={navigation.goBack} />
          ) : (
            <Button
              fill
              label={t('common.next')}
              trailingIcon={ChevronRight}
              onPress={() => cursor.moveBy(1)}
            />
          )}
        </>
      }
    >
      <QuestionPage questionKey={question.id} onSwipe={cursor.moveBy}>
        <ReviewedQuestion review={review} item={cursor.item} />
      </QuestionPage>
      <ReviewPalette
        items={items}
        currentIndex={questionIndex}
        isVisible={isPaletteOpen}
        onClose={() => setIsPaletteOpen(false)}
        onSelect={cursor.selectQuestion}
      />
    </Screen>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const state = useReview(route.params.testId, route.params.studentId);
  return (
    <StateView
      state={state}
      skeleton={<QuestionSkeleton />}
      wrapPlaceholder={placeholder => (
        <Screen hasGradient={false} header={<ScreenHeader title={t('tests.review.title')} />}>
          <ScrollContent>{placeholder}</ScrollContent>
        </Screen>
      )}
    >
      {review => <ReviewPager review={review} />}
    </StateView>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconLabel, Notice, Row } from '../../../components';
import {
  ExplanationCard,
  OptionList,
  OutcomeBadge,
  QuestionHeading,
  QuestionPrompt,
} from '../../../components/questions';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatShortDuration } from '../common/formatShortDuration';
import type { ReviewItem } from './reviewItems';
import type { Review } from './useReview';

export function ReviewedQuestion({
  review,
  item,
}: {
  review: Review;
  item: ReviewItem;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const { negativeMark, attemptCount, closesAt } = review.test;
  const { question, state, questionKey, statistics, timeSpentMs } = item;
  const viewer = review.studentName === null ? 'own' : 'other';

  return (
    <>
      <QuestionHeading questionNumber={item.questionIndex + 1}>
        {question.subject !== null && <Badge label={question.subject} />}
        {state !== 'answered' && (
          <OutcomeBadge outcome={state} marks={question.marks} negativeMark={negativeMark} />
        )}
      </QuestionHeading>
      <QuestionPrompt question={question} isCompact />
      <OptionList
        options={question.options}
        selectedIndex={item.answer}
        selectedNote={t(`tests.review.answer.${viewer}`)}
        correctIndexes={state === 'bonus' ? undefined : questionKey?.correctIndexes}
        sharePercentages={
          attemptCount
            ? statistics?.optionCounts.map(optionCount => (optionCount / attemptCount) * 100)
            : undefined
        }
      />
      {questionKey ? (
        <ExplanationCard questionKey={questionKey} />
      ) : (
        <Notice
          icon={Lock}
          message={t('tests.review.keyPending', { time: formatInlineDateTime(closesAt) })}
        />
      )}
      <Row gap="md" wrap>
        <IconLabel
          icon={Clock}
          label={
            timeSpentMs === null
              ? t('tests.palette.states.notVisited')
              : t(`tests.review.time.${viewer}`, { duration: formatShortDuration(t, timeSpentMs) })
          }
        />
        {statistics && (
          <IconLabel
            icon={Users}
            label={t('tests.review.time.batch', {
              duration: formatShortDuration(t, statistics.averageTimeMs),
            })}
          />
        )}
        {item.isRegraded && (
          <IconLabel icon={PencilLine} color="info" label={t('tests.review.keyCorrected')} />
        )}
      </Row>
    </>
  );
}

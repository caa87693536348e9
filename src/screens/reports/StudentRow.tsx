import { formatScore, MINUTE_MS, type StudentResult, type Test } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Circle, Column, ListRow, Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';

const AVATAR_SIZE = 36;
const LAST_HIGHLIGHTED_RANK = 3;

function RankCircle({ rank }: { rank: number }): ReactNode {
  const isHighlighted = rank <= LAST_HIGHLIGHTED_RANK;
  return (
    <Circle size={AVATAR_SIZE} color={isHighlighted ? 'primary' : 'fill'}>
      <Text
        variant="caption"
        weight="semibold"
        color={isHighlighted ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.1}
      >
        {rank}
      </Text>
    </Circle>
  );
}

export function StudentRow({ test, result }: { test: Test; result: StudentResult }): ReactNode {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useFormatters();
  const navigation = useMainNavigation();
  const { studentId, studentName, attempt } = result;
  const avatar = <Avatar name={studentName} size={AVATAR_SIZE} />;

  if (attempt === null) {
    return <ListRow leading={avatar} title={studentName} />;
  }
  const { status, startedAt, submittedAt, score, rank, correctCount, wrongCount } = attempt;
  if (submittedAt === null || score === null) {
    return (
      <ListRow
        leading={avatar}
        title={studentName}
        subtitle={t('reports.students.writingSince', { time: formatInlineDateTime(startedAt) })}
        subtitleColor="info"
      />
    );
  }

  const timeText =
    status === 'auto_submitted'
      ? t('reports.students.timeUp')
      : t('common.time.minutes', { minutes: Math.ceil((submittedAt - startedAt) / MINUTE_MS) });
  const subtitle = t('reports.students.counts', { correctCount, wrongCount });
  return (
    <ListRow
      leading={rank === null ? avatar : <RankCircle rank={rank} />}
      title={studentName}
      subtitle={subtitle}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="subheading">{formatScore(score)}</Text>
          <Text variant="caption" color="textSecondary">
            {timeText}
          </Text>
        </Column>
      }
      accessibilityLabel={[
        studentName,
        rank !== null && t('reports.students.rank', { rank }),
        t('reports.students.score', { score: formatScore(score) }),
        subtitle,
        timeText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Result', { testId: test.id, studentId })}
    />
  );
}

import { formatScore, type SubjectScore } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, ProgressBar, Row, SectionHeader, Text } from '../../../components';

const MAX_WEAK_FRACTION = 0.5;

/** Renders nothing for a paper without subjects. */
export function SubjectScores({ subjectScores }: { subjectScores: SubjectScore[] }): ReactNode {
  const { t } = useTranslation();
  if (subjectScores.every(({ subject }) => subject === null)) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('tests.result.bySubject')} />
      <Card>
        {subjectScores.map(({ subject, score, totalMarks }) => {
          const name = subject ?? t('tests.result.otherSubject');
          const fraction = score / totalMarks;
          return (
            <Column key={subject} gap="xs">
              <Row>
                <Text variant="bodySmall" fill>
                  {name}
                </Text>
                <Text variant="label">
                  {formatScore(score)}/{formatScore(totalMarks)}
                </Text>
              </Row>
              <ProgressBar
                fraction={fraction}
                color={fraction > MAX_WEAK_FRACTION ? 'success' : 'error'}
                accessibilityLabel={name}
              />
            </Column>
          );
        })}
      </Card>
    </>
  );
}

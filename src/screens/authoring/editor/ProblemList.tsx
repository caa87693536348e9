import { groupByKey, listDraftProblems, type DraftProblem } from '@lamplight/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components';
import type { LocalDraft } from '../../../store/drafts/draftStore';
import { useProblemText, type ProblemCode } from '../useProblemText';

const MAX_LISTED_NUMBER_COUNT = 12;

/** One kind of problem, with every question that has it. */
export interface ProblemGroup {
  scope: DraftProblem['scope'];
  code: ProblemCode;
  questionIndexes: number[];
}

export function listProblemGroups(
  { content, pendingImages }: LocalDraft,
  currentTime: number,
): ProblemGroup[] {
  // Only the device knows about an image that has not been uploaded.
  const imageProblems = content.questions.flatMap((question, questionIndex) =>
    pendingImages[question.id]
      ? [{ scope: 'question', code: 'image_pending', questionIndex } as const]
      : [],
  );
  const problems = [...listDraftProblems(content, currentTime), ...imageProblems];
  return Array.from(
    groupByKey(problems, problem => problem.code),
    ([code, group]) => ({
      code,
      scope: group[0]?.scope ?? 'paper',
      questionIndexes: group.flatMap(problem =>
        problem.scope === 'question' ? [problem.questionIndex] : [],
      ),
    }),
  );
}

interface ProblemListProps {
  groups: ProblemGroup[];
  onSelect: (group: ProblemGroup) => void;
}

export function ProblemList({ groups, onSelect }: ProblemListProps): ReactNode {
  const { t } = useTranslation();
  const getProblemText = useProblemText();

  function describeLocation({ scope, questionIndexes }: ProblemGroup): string {
    if (scope !== 'question') {
      return t(scope === 'settings' ? 'authoring.editor.settings' : 'authoring.editor.questions');
    }
    const numbers = questionIndexes
      .slice(0, MAX_LISTED_NUMBER_COUNT)
      .map(index => index + 1)
      .join(', ');
    const moreCount = questionIndexes.length - MAX_LISTED_NUMBER_COUNT;
    return moreCount > 0
      ? t('authoring.publish.manyQuestionNumbers', { numbers, moreCount })
      : t('authoring.publish.questionNumbers', { numbers, count: questionIndexes.length });
  }

  return (
    <RowGroup>
      {groups.map(group => (
        <ListRow
          key={group.code}
          icon={CircleAlert}
          tone="error"
          title={getProblemText(group.code)}
          subtitle={describeLocation(group)}
          onPress={() => onSelect(group)}
        />
      ))}
    </RowGroup>
  );
}

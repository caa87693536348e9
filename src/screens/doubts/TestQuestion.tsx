import type { DoubtQuestion } from '@lamplight/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { Column, IconLabel } from '../../components';
import { OptionList, QuestionPrompt } from '../../components/questions';

export function TestQuestion({ question }: { question: DoubtQuestion }): ReactNode {
  return (
    <Column>
      <IconLabel icon={ClipboardList} label={question.testTitle} />
      <QuestionPrompt question={question} isCompact />
      <OptionList options={question.options} />
    </Column>
  );
}

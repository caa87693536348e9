import type { Question } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../Layout';
import { StoredImage } from '../media/StoredImage';
import { Text } from '../Text';

interface QuestionPromptProps {
  question: Pick<Question, 'text' | 'imageUrl'>;
  /** The FileStore path of a copy of the image, which shows offline. */
  localImagePath?: string;
  /** Smaller text, for screens that also show the key and the explanation. */
  isCompact?: boolean;
}

export function QuestionPrompt({
  question: { text, imageUrl },
  localImagePath,
  isCompact = false,
}: QuestionPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant={isCompact ? 'body' : 'question'} weight="medium">
        {text}
      </Text>
      {Boolean(imageUrl ?? localImagePath) && (
        <StoredImage
          url={imageUrl}
          localPath={localImagePath}
          accessibilityLabel={t('tests.question.image')}
        />
      )}
    </Column>
  );
}

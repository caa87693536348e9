import type { QuestionBlock } from './questionBlocks';
import type { TextLine } from './textLines';
import { isKeyErrorCode, type ImportEntry } from './types';

export function hasDevanagari(text: string): boolean {
  return /[\u0904-\u0939]/.test(text);
}

function isHindiStem(stem: TextLine[]): boolean {
  return stem.some(line => hasDevanagari(line.value));
}

function isTranslation(block: QuestionBlock, nextBlock: QuestionBlock): boolean {
  return (
    block.number !== null &&
    (nextBlock.number ?? block.number) === block.number &&
    block.options.length > 0 &&
    block.options.length === nextBlock.options.length &&
    isHindiStem(block.stem) !== isHindiStem(nextBlock.stem)
  );
}

/** A bilingual paper can repeat each question and its options in the other language. */
export function pairTranslations(
  blocks: QuestionBlock[],
): (QuestionBlock & { translation?: QuestionBlock })[] {
  const pairs: ReturnType<typeof pairTranslations> = [];
  for (const block of blocks) {
    const previous = pairs.at(-1);
    if (previous && !previous.translation && isTranslation(previous, block)) {
      previous.translation = block;
    } else {
      pairs.push({ ...block });
    }
  }
  return pairs;
}

/** One line for each language. A text that both share, such as `120/80`, appears once. */
export function joinTranslations(texts: (string | undefined)[]): string {
  return [...new Set(texts)].filter(Boolean).join('\n');
}

export function mergeTranslation(entry: ImportEntry, translation: ImportEntry): ImportEntry {
  const [first, second] = [entry.question, translation.question];
  const keys = [...new Set([first.correctIndex, second.correctIndex])].filter(key => key !== null);
  const errorCodes = [entry.errorCode, translation.errorCode].filter(
    code => code !== null && (code !== 'key_missing' || keys.length === 0),
  );
  const errorCode =
    errorCodes.find(code => !isKeyErrorCode(code)) ??
    (keys.length > 1 ? 'key_conflict' : errorCodes[0]) ??
    null;
  return {
    lineNumber: entry.lineNumber,
    sourceText: `${entry.sourceText}\n${translation.sourceText}`,
    question: {
      text: joinTranslations([first.text, second.text]),
      options: first.options.map((option, index) =>
        joinTranslations([option, second.options[index]]),
      ),
      correctIndex: errorCode === null ? (keys[0] ?? null) : null,
      explanation: joinTranslations([first.explanation, second.explanation]),
      subject: first.subject ?? second.subject,
      marks: first.marks ?? second.marks,
    },
    errorCode,
  };
}

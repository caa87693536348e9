import { hasSameStyle } from './labels';
import { findOptionRuns, type OptionRun } from './optionRuns';
import { isField, isHeading, isInstructionsHeading, type TextLine } from './textLines';

/** The lines of one question. */
export interface QuestionBlock {
  lineNumber: number;
  /** The number that the paper prints. */
  number: number | null;
  stem: TextLine[];
  /** Each option's labelled line and its continuation lines. */
  options: TextLine[][];
  /** Everything after the last option's labelled line, up to the next question. */
  tail: TextLine[];
  isStartUnclear: boolean;
}

interface StemStart {
  index: number;
  isUnclear: boolean;
}

/** Bounds the lines that are scanned again for each list in one explanation. */
const MAX_EXPLANATION_LINE_COUNT = 100;
const SENTENCE_END = /[.?!:।_]$/;

function findLastIndex(lines: TextLine[], isMatch: (line: TextLine) => boolean): number {
  return lines.map(isMatch).lastIndexOf(true);
}

/** Returns the lines that start a question, leaving out the lists in stems and explanations. */
function findNumberedStarts(gap: TextLine[], previousNumber: number | null): number[] {
  const starts: number[] = [];
  let expectedNumber = (previousNumber ?? 0) + 1;
  let nextListNumber: number | null = null;
  let canHoldList = false;

  for (const [index, line] of gap.entries()) {
    const startsList: boolean = canHoldList && line.number === 1 && gap[index + 1]?.number === 2;
    const continuesList: boolean =
      line.number === nextListNumber && !(line.followsBlank && line.number === expectedNumber);
    if (line.kind === 'labelled' && line.number !== null && (startsList || continuesList)) {
      nextListNumber = line.number + 1;
    } else if (line.kind === 'question' || line.number !== null) {
      starts.push(index);
      expectedNumber = (line.number ?? 0) + 1;
      nextListNumber = null;
    }
    canHoldList ||=
      starts.length > 0 ||
      line.kind === 'explanation' ||
      line.text.endsWith(':') ||
      isInstructionsHeading(line);
  }

  // An explanation's list can run straight into the question that has the next number.
  const expectedIndex = findLastIndex(gap, line => line.number === expectedNumber);
  return starts.length === 0 && previousNumber !== null && expectedIndex >= 0
    ? [expectedIndex]
    : starts;
}

/** Without a number, the stem is the paragraph before the options. */
function findUnnumberedStart(gap: TextLine[], isFirstQuestion: boolean): StemStart {
  const boundaryIndex = findLastIndex(gap, line => isField(line) || isHeading(line));
  const freeLines = gap.slice(boundaryIndex + 1);
  const paragraphIndex = findLastIndex(freeLines, line => line.followsBlank);
  const boundaryLine = gap[boundaryIndex];
  const followsOpenText = boundaryLine ? boundaryLine.kind === 'explanation' : !isFirstQuestion;

  if (paragraphIndex < 0) {
    return followsOpenText && freeLines.length > 1
      ? { index: gap.length - 1, isUnclear: true }
      : { index: boundaryIndex + 1, isUnclear: false };
  }
  // An earlier sentence could be the question's case history, or a note on the previous answer.
  const isUnclear =
    boundaryLine?.kind !== 'explanation' &&
    freeLines
      .slice(0, paragraphIndex)
      .some(line => SENTENCE_END.test(line.text) && !line.text.endsWith('?'));
  return { index: boundaryIndex + 1 + (isUnclear ? 0 : paragraphIndex), isUnclear };
}

function createBlock(
  lines: TextLine[],
  options: TextLine[][],
  isStartUnclear = false,
): QuestionBlock {
  // Above the options, `Solution: 5% dextrose` is part of the question.
  const fieldIndex = lines.findIndex(
    line => isField(line) && (options.length === 0 || line.kind !== 'explanation'),
  );
  const firstLine = lines[0] ?? options[0]?.[0];
  return {
    lineNumber: firstLine?.lineNumber ?? 1,
    number: lines[0]?.number ?? null,
    stem: fieldIndex < 0 ? lines : lines.slice(0, fieldIndex),
    options,
    tail: fieldIndex < 0 ? [] : lines.slice(fieldIndex),
    isStartUnclear,
  };
}

/** Returns the start of each paragraph that asks a question, or that has a key of its own. */
function findOptionlessStarts(lines: TextLine[]): number[] {
  let hasAnswer = false;
  let isInExplanation = false;
  return lines.flatMap((line, index) => {
    const hasOwnAnswer = hasAnswer && lines[index + 1]?.kind === 'answer';
    const isStart =
      line.kind === 'text' && (hasOwnAnswer || (!isInExplanation && line.text.endsWith('?')));
    hasAnswer = !isStart && (hasAnswer || line.kind === 'answer');
    isInExplanation = !isStart && (isInExplanation || line.kind === 'explanation');
    return isStart ? [index] : [];
  });
}

function listOptionLines({ lineIndexes, endIndex }: OptionRun, lines: TextLine[]): TextLine[][] {
  return lineIndexes.map((lineIndex, index) =>
    lines.slice(lineIndex, lineIndexes[index + 1] ?? endIndex),
  );
}

/** An explanation can list points, or discuss each option under its label. */
function isPartOfExplanation(
  run: OptionRun,
  gap: TextLine[],
  previousBlock: QuestionBlock | undefined,
): boolean {
  const explanationIndex = findLastIndex(gap, line => line.kind === 'explanation');
  if (!previousBlock || explanationIndex < 0 || gap.length > MAX_EXPLANATION_LINE_COUNT) {
    return false;
  }
  const laterLines = gap.slice(explanationIndex + 1);
  const optionLabel = previousBlock.options[0]?.[0]?.label ?? run.label;
  const introduction = laterLines.at(-1)?.text ?? ':';
  const isIntroduced =
    introduction.endsWith(':') ||
    (!hasSameStyle(run.label, optionLabel) && !introduction.endsWith('?'));
  const hasNewStem =
    previousBlock.number === null
      ? laterLines.some(line => line.followsBlank || line.kind === 'question')
      : findNumberedStarts(gap, previousBlock.number).length > 0;
  return isIntroduced && !hasNewStem;
}

/** Divides a paper at its questions. Stops once it has found more than `maxCount`. */
export function splitIntoBlocks(
  lines: TextLine[],
  maxCount: number,
): { preamble: TextLine[]; blocks: QuestionBlock[] } {
  const blocks: QuestionBlock[] = [];
  let preamble: TextLine[] = [];
  let gapStartIndex = 0;

  /** Gives the lines before the first start to the previous question. Each start has no options. */
  function addTail(tail: TextLine[], numberedStarts: number[]): void {
    const starts = [...findOptionlessStarts(tail.slice(0, numberedStarts[0])), ...numberedStarts];
    const previousBlock = blocks.at(-1);
    if (previousBlock) {
      previousBlock.tail = previousBlock.tail.concat(tail.slice(0, starts[0]));
    } else {
      preamble = tail.slice(0, starts[0]);
    }
    starts.forEach((start, index) =>
      blocks.push(createBlock(tail.slice(start, starts[index + 1]), [])),
    );
  }

  for (const run of findOptionRuns(lines)) {
    if (blocks.length > maxCount) {
      return { preamble, blocks };
    }
    const previousNumber = blocks.at(-1)?.number ?? null;
    const gap = lines.slice(gapStartIndex, run.startIndex);
    if (lines[run.endIndex]?.kind !== 'answer' && isPartOfExplanation(run, gap, blocks.at(-1))) {
      continue;
    }
    const numberedStarts = findNumberedStarts(gap, previousNumber);
    const numberedStart = numberedStarts.pop();
    const start =
      numberedStart === undefined
        ? findUnnumberedStart(gap, blocks.length === 0)
        : { index: numberedStart, isUnclear: false };
    addTail(gap.slice(0, start.index), numberedStarts);
    blocks.push(createBlock(gap.slice(start.index), listOptionLines(run, lines), start.isUnclear));
    gapStartIndex = run.endIndex;
  }

  const remainingLines = lines.slice(gapStartIndex);
  addTail(remainingLines, findNumberedStarts(remainingLines, blocks.at(-1)?.number ?? null));
  return { preamble, blocks };
}

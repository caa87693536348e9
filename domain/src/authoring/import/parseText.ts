import { MAX_QUESTION_COUNT } from '../../tests/types';
import { assignListedKeys, extractKeySections } from './keySections';
import { countLineBreaks, removeMarkup } from './normalizeText';
import { splitIntoBlocks } from './questionBlocks';
import { readBlock } from './readBlock';
import { splitLine } from './splitLine';
import { classifyLine, MAX_LINE_LENGTH, type TextLine } from './textLines';
import type { ImportEntry, ParsedPaper, SourceLine } from './types';

/** About 60 lines for each of MAX_QUESTION_COUNT questions. */
const MAX_LINE_COUNT = 20_000;

/** Returns the non-blank lines, and stops after MAX_LINE_COUNT + 1. */
function readLines(text: string): TextLine[] {
  const lines: TextLine[] = [];
  let lineNumber = 1;
  let offset = 0;
  for (const { 0: rawLine, index } of text.matchAll(/\S[^\n]*/g)) {
    const lineBreakCount = countLineBreaks(text.slice(offset, index));
    lineNumber += lineBreakCount;
    offset = index + rawLine.length;
    const lineText = rawLine.length > MAX_LINE_LENGTH ? rawLine : removeMarkup(rawLine) || rawLine;
    lines.push(classifyLine(lineNumber, lineText, lineBreakCount > 1));
    if (lines.length > MAX_LINE_COUNT) {
      break;
    }
  }
  return lines;
}

/** When a paper opens with `Subject:`, such a line names the questions after it, not before it. */
function applySubjectHeadings(entries: ImportEntry[], firstSubject: string): ImportEntry[] {
  let subject = firstSubject;
  return entries.map(entry => {
    const question = { ...entry.question, subject };
    subject = entry.question.subject ?? subject;
    return { ...entry, question };
  });
}

/** Parses a paper in running text. */
export function parseText(text: string): ParsedPaper {
  const lines = readLines(text);
  const { questionLines, listedKeys } = extractKeySections(lines);
  const { preamble, blocks } = splitIntoBlocks(
    questionLines.flatMap((line, index) => splitLine(line, questionLines[index + 1])),
    MAX_QUESTION_COUNT,
  );
  const excess = blocks[MAX_QUESTION_COUNT] ?? lines[MAX_LINE_COUNT];
  const keptBlocks = blocks.slice(0, MAX_QUESTION_COUNT);

  const { keysByQuestion, unassignedLines } = assignListedKeys(keptBlocks, listedKeys);
  const results = keptBlocks.map(block => readBlock(block, keysByQuestion.get(block) ?? []));
  const entries = results.map(result => result.entry);

  const subjectHeading = entries.at(-1)?.question.subject
    ? undefined
    : preamble.filter(line => line.kind === 'subject' && line.value !== '').at(-1);
  const skippedLines: SourceLine[] = [
    ...preamble.filter(line => line !== subjectHeading),
    ...results.flatMap(result => result.skippedLines),
    ...unassignedLines,
  ];
  return {
    entries: subjectHeading ? applySubjectHeadings(entries, subjectHeading.value) : entries,
    skippedLines: skippedLines.map(line => ({ lineNumber: line.lineNumber, text: line.text })),
    paperError: excess ? { lineNumber: excess.lineNumber, errorCode: 'too_many_questions' } : null,
  };
}

import { MAX_QUESTION_COUNT } from '../../tests/types';
import { assignListedKeys, extractKeySections } from './keySections';
import { transposeKeyRows } from './keyTables';
import { countLineBreaks, removeMarkup } from './normalizeText';
import { extractPageFooters } from './pageFooters';
import { splitIntoBlocks } from './questionBlocks';
import { readBlock } from './readBlock';
import { labelRomanOptions } from './romanOptions';
import { splitLine, unstackOptionColumns } from './splitLine';
import { classifyLine, MAX_LINE_LENGTH, type TextLine } from './textLines';
import { mergeTranslation, pairTranslations } from './translations';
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
  const lines = readLines(transposeKeyRows(text));
  const { bodyLines, footerLines } = extractPageFooters(lines);
  const { questionLines, listedKeys } = extractKeySections(bodyLines);
  const splitLines = unstackOptionColumns(questionLines).flatMap((line, index, orderedLines) =>
    splitLine(line, orderedLines[index + 1]),
  );
  // A question and its translation are two blocks.
  const division = splitIntoBlocks(labelRomanOptions(splitLines), 2 * MAX_QUESTION_COUNT);
  const { preamble } = division;
  const blocks = pairTranslations(division.blocks);
  const excess = blocks[MAX_QUESTION_COUNT] ?? lines[MAX_LINE_COUNT];
  const keptBlocks = blocks.slice(0, MAX_QUESTION_COUNT);

  const { keysByQuestion, unassignedLines } = assignListedKeys(keptBlocks, listedKeys);
  const results = keptBlocks.map(block => {
    const original = readBlock(block, keysByQuestion.get(block) ?? []);
    if (!block.translation) {
      return original;
    }
    const translation = readBlock(block.translation, []);
    return {
      entry: mergeTranslation(original.entry, translation.entry),
      skippedLines: [...original.skippedLines, ...translation.skippedLines],
    };
  });
  const entries = results.map(result => result.entry);

  const subjectHeading = entries.at(-1)?.question.subject
    ? undefined
    : preamble.filter(line => line.kind === 'subject' && line.value !== '').at(-1);
  const skippedLines: SourceLine[] = [
    ...preamble.filter(line => line !== subjectHeading),
    ...results.flatMap(result => result.skippedLines),
    ...unassignedLines,
    ...footerLines,
  ].sort((first, second) => first.lineNumber - second.lineNumber);
  return {
    entries: subjectHeading ? applySubjectHeadings(entries, subjectHeading.value) : entries,
    skippedLines: skippedLines.map(line => ({ lineNumber: line.lineNumber, text: line.text })),
    paperError: excess ? { lineNumber: excess.lineNumber, errorCode: 'too_many_questions' } : null,
  };
}

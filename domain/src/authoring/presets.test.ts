import { buildDraftContent, buildDraftQuestions } from '../../../tests/support/draftFactory';
import { applyPreset, divideIntoSections, EXAM_PRESETS, findMatchingPreset } from './presets';

const [NORCET_PRELIMS] = EXAM_PRESETS;

it('gives NORCET Prelims five sections of 20 questions and 18 minutes', () => {
  const content = applyPreset(buildDraftContent({ questions: [] }), NORCET_PRELIMS);
  expect(content.sections).toEqual(
    Array(5).fill({ title: '', questionCount: 20, durationMin: 18 }),
  );
});

it('shares the questions that the draft already has', () => {
  const content = applyPreset(
    buildDraftContent({ questions: buildDraftQuestions(97) }),
    NORCET_PRELIMS,
  );
  expect(content.sections.map(section => section.questionCount)).toEqual([20, 20, 19, 19, 19]);
});

it.each(EXAM_PRESETS)('recognizes $id after applying it', preset => {
  expect(findMatchingPreset(applyPreset(buildDraftContent(), preset))).toBe(preset);
});

it('keeps the total duration when sections are turned off', () => {
  const sections = [10, 15].map(durationMin => ({ title: '', questionCount: 1, durationMin }));
  expect(divideIntoSections(buildDraftContent({ sections }), 0)).toMatchObject({
    sections: [],
    durationMin: 25,
  });
});

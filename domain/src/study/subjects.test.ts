import { DOUBT_SUBJECTS, matchSubject } from './subjects';

it.each(DOUBT_SUBJECTS.filter(subject => subject !== 'Other'))('matches %s to itself', subject => {
  expect(matchSubject(subject)).toBe(subject);
});

it.each([
  ['Pediatric nursing', 'Paediatrics'],
  ['OBG', 'Midwifery'],
  ['Community mental health', 'Mental health'],
  ['Microbiology', null],
])('matches %j to %j', (text, expectedSubject) => {
  expect(matchSubject(text)).toBe(expectedSubject);
});

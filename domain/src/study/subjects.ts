/** The subjects of a doubt. The app translates them. */
export const DOUBT_SUBJECTS = [
  'Fundamentals',
  'Medical-surgical',
  'Midwifery',
  'Paediatrics',
  'Pharmacology',
  'Community health',
  'Mental health',
  'Anatomy',
  'Aptitude',
  'Other',
] as const;
export type DoubtSubject = (typeof DOUBT_SUBJECTS)[number];

// In order of precedence: "Community mental health" is mental health.
const SUBJECT_PATTERNS: [DoubtSubject, RegExp][] = [
  ['Mental health', /mental health|psychiatr/i],
  ['Fundamentals', /fundamental|foundation/i],
  ['Medical-surgical', /surg|\bmsn\b/i],
  ['Midwifery', /midwi|obstetric|gyna?ec|\bobg\b/i],
  ['Paediatrics', /pa?ediatric|child/i],
  ['Pharmacology', /pharma/i],
  ['Community health', /community|\bchn\b/i],
  ['Anatomy', /anatomy|physiology/i],
  ['Aptitude', /aptitude|reasoning|general knowledge/i],
];

/** Maps a subject that a teacher typed, such as "Pediatric nursing", to a DoubtSubject. */
export function matchSubject(subjectText: string): DoubtSubject | null {
  return SUBJECT_PATTERNS.find(([, pattern]) => pattern.test(subjectText))?.[0] ?? null;
}

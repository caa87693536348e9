// Two questions as text, and as parseQuestions returns them.

export const LIVER = {
  text: 'Which organ makes bile?',
  options: ['Spleen', 'Liver', 'Kidney'],
  correctIndex: 1,
};
export const SCURVY = {
  text: 'Scurvy is a lack of',
  options: ['Vitamin C', 'Vitamin D'],
  correctIndex: 0,
};
export const STEM = '1. Which organ makes bile?';
export const OPTIONS = 'a) Spleen\nb) Liver\nc) Kidney';
export const SECOND = '2. Scurvy is a lack of\na) Vitamin C\nb) Vitamin D';

export * from './ExplanationCard';
export * from './MarksBadges';
export * from './optionLetters';
export * from './OptionList';
export * from './OptionRow';
export * from './QuestionHeading';
export * from './QuestionPage';
export * from './QuestionPrompt';

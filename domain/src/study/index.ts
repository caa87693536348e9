export * from './assignments';
export * from './authorship';
export * from './contract';
export * from './doubts';
export * from './materials';
export * from './noteHtml';
export * from './subjects';

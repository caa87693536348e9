export * from './assignments';
export * from './contract';
export * from './doubts';
export * from './materials';
export * from './noteHtml';
export * from './subjects';

export * from './contract';
export * from './linkCode';
export * from './types';

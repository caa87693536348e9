export * from './contract';
export * from './threads';
export * from './types';

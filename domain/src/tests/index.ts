export * from './contract';
export * from './marks';
export * from './ranking';
export * from './scoring';
export * from './timing';
export * from './types';

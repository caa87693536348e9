export * from './leaderboard';
export * from './standings';
export * from './subjects';
export * from './timeline';
export * from './types';

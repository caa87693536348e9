export * from './attendance';
export * from './contract';
export * from './playback';
export * from './schedule';
export * from './schemas';
export * from './types';

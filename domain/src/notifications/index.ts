export * from './announcements';
export * from './contract';
export * from './excerpt';
export * from './preferences';
export * from './types';

export * from './amounts';
export * from './contract';

export * from './contract';
export * from './redactName';
export * from './requests';

export * from './contract';
export * from './types';
export * from './contactList';
export * from './peopleSearch';

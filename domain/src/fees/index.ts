export * from './amounts';
export * from './contract';
export * from './invoices';
export * from './paymentEvents';
export * from './schemas';
export * from './types';

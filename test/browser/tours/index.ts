export * from './household-tours';
export * from './product-tours';
export * from './settings-tours';

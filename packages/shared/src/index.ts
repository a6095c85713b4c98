export * from './barcode';
export * from './lookup';
export * from './product';
export * from './profile';
export * from './reply';
export * from './requirements';
export * from './verdict';

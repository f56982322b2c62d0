export * from './bounds';
export * from './campus';

export * from './campus';

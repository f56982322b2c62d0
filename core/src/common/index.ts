export * from './apiError';
export * from './dates';
export * from './endpoint';
export * from './geo';
export * from './money';
export * from './paging';
export * from './socketEvent';
export * from './text';

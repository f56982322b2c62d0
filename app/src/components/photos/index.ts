export * from './PhotoDetailScreen';
export * from './PhotoField';
export * from './PhotoImage';
export * from './PhotoRow';
export * from './PhotoSourceSheet';
export * from './PhotoStrip';
export * from './PhotoViewer';

export * from './CampusMap';
export * from './MapPointPicker';
export * from './MapPreview';

export * from './CachedImage';
export * from './hooks';
export * from './mediaCache';

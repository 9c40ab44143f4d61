export * from './CoverageRing';
export * from './GroupedList';
export * from './RecordLoader';
export * from './RecordSection';
export * from './ValueRow';

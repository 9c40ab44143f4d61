export * from './CoverageRing';
export * from './GroupedList';
export * from './RecordFormLoader';
export * from './RecordLoader';
export * from './RecordSection';
export type { DeleteRecord } from './useRecordDeletion';
export * from './useRestoredQuery';
export * from './ValueRow';

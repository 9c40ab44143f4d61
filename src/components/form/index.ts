export * from './fields';
export * from './FormScreen';
export * from './useLeaveGuard';
export * from './useSchemaForm';

export { useDescribeItem } from './hooks/useDescribeItem';
export { getAppearance, type Message, type MessageCategory } from './kinds';
export { searchTranslations } from './referenceItems';

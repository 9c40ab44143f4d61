export { useShareActions, type ShareResult } from './hooks/useShareActions';

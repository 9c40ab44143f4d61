export { useShareActions } from './hooks/useShareActions';

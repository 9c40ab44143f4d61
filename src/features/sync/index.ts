export { SyncMarker } from './components/SyncMarker';
export { SyncStatusRow } from './components/SyncStatusRow';
export { useSignOut } from './hooks/useSignOut';

export { PIPELINE_STAGES } from './clientSchema';
export { ClientAvatar } from './components/ClientAvatar';
export { ClientField } from './components/ClientField';
export { ClientPickerSheet } from './components/ClientPickerSheet';
export { useCallClient } from './useCallClient';

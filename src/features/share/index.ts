export { useShareActions, type ShareActions } from './hooks/useShareActions';
export { buildMessengerUrl } from './messengerUrl';

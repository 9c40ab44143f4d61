export {
  useMessages,
  type Message,
  type MessageCategory,
} from './hooks/useMessages';

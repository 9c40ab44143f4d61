export type { Message, MessageCategory } from './kinds';

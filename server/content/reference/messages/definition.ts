import type {
  ContentInput,
  MessageCategory,
} from '../../../src/modules/content/schemas.js';
import { LANGUAGES, type LocalizedText } from '../../../src/schemas/common.js';
import { createTranslationKeys } from '../translation.js';

/** Each text must read well without `{name}`, and must not depend on the agent's gender. */
export interface MessageDefinition extends LocalizedText {
  id: string;
  category: MessageCategory;
  titles: LocalizedText;
}

export function buildMessageRows(message: MessageDefinition): ContentInput[] {
  return LANGUAGES.map(language => ({
    ...createTranslationKeys(message.id, language),
    kind: 'message',
    title: message.titles[language],
    body: `${message[language]}\n– {agent}`,
    details: { category: message.category },
  }));
}

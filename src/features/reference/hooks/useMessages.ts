import { useMemo } from 'react';
import type { ContentOfKind } from '../../../api/endpoints/content';
import { useContent } from '../../../hooks/api/useContent';
import type { Language } from '../../../i18n/languages';
import { selectByLanguage } from '../../../utils/contentLanguage';

export type Message = ContentOfKind<'message'>;
export type MessageCategory = Message['details']['category'];

interface MessageList {
  messages: Message[];
  isPending: boolean;
  /** False while a cached copy is available. */
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** The message library in `language`, with English where a translation is missing. */
export function useMessages(language: Language): MessageList {
  const { data, isPending, isLoadingError, refetch } = useContent('message');
  const messages = useMemo(
    () => selectByLanguage(data ?? [], language),
    [data, language],
  );
  return { messages, isPending, isError: isLoadingError, refetch };
}

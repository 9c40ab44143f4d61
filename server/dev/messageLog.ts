const MAX_MESSAGE_COUNT = 200;

export interface SentMessage {
  channel: 'email' | 'sms';
  /** E.164 phone number or e-mail address. */
  recipient: string;
  text: string;
  code: string | null;
  sentAt: string;
}

export interface MessageLog {
  addMessage(
    message: Pick<SentMessage, 'channel' | 'recipient' | 'text'>,
  ): void;
  /** Newest first. */
  listMessages: () => SentMessage[];
  /** Throws if `recipient` has received no code. */
  getLatestCode: (recipient: string) => string;
}

export function createMessageLog(
  onMessage?: (message: SentMessage) => void,
): MessageLog {
  let messages: SentMessage[] = [];
  return {
    addMessage(fields) {
      const message = {
        ...fields,
        code: /\b\d{6}\b/.exec(fields.text)?.[0] ?? null,
        sentAt: new Date().toISOString(),
      };
      messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
      onMessage?.(message);
    },
    listMessages: () => messages,
    getLatestCode: recipient => {
      const code = messages.find(
        message => message.recipient === recipient,
      )?.code;
      if (!code) {
        throw new Error(`No code was sent to ${recipient}`);
      }
      return code;
    },
  };
}

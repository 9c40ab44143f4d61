import { useEffect, useState, type ReactElement } from 'react';
import { listSentMessages, type SentMessage } from '../../api/sentMessages';
import { demoIdentifier } from '../../api/testLogin';
import { apiBaseUrl } from '../browser/apiBaseUrl';
import { LogSection } from './LogSection';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

export function SignInCodes(): ReactElement {
  const [messages, setMessages] = useState<SentMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () =>
        listSentMessages(apiBaseUrl).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <LogSection
      title={`Sign-in codes (demo account: ${demoIdentifier})`}
      emptyText={
        messages
          ? 'Request a code in the app. Any other number or address starts an empty account.'
          : `The server at ${apiBaseUrl} does not answer.`
      }
      rows={(messages ?? []).slice(0, VISIBLE_MESSAGE_COUNT).map(message => (
        <>
          <code>{message.code}</code>
          {message.recipient}, {new Date(message.sentAt).toLocaleTimeString()}
        </>
      ))}
    />
  );
}

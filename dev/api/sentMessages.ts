/** An SMS or e-mail that the development server received instead of delivering it. */
export interface SentMessage {
  /** E.164 phone number or e-mail address. */
  recipient: string;
  code: string | null;
  sentAt: string;
}

/** Newest first. */
export async function listSentMessages(apiUrl: string): Promise<SentMessage[]> {
  const response = await fetch(`${apiUrl}/dev/messages`);
  const { items } = (await response.json()) as { items: SentMessage[] };
  return items;
}

import { afterAll } from 'vitest';

import { createMessageLog, type MessageLog } from '../../dev/messageLog.js';
import {
  startMessageReceivers,
  type MessageReceivers,
} from '../../dev/messageReceivers.js';

type TestMessages = MessageLog & Pick<MessageReceivers, 'environment'>;

/** Starts the SMTP server and SMS relay for a test file. Pass `environment` to the server. */
export async function startTestMessages(): Promise<TestMessages> {
  const messageLog = createMessageLog();
  const { environment, stop } = await startMessageReceivers(messageLog);
  afterAll(stop);
  return { ...messageLog, environment };
}

let nextNationalNumber = 9_000_000_000;

/** Returns a mobile number that no earlier call in this test file returned. */
export function createPhoneNumber(): string {
  return `+91${nextNationalNumber++}`;
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

import nodemailer from 'nodemailer';

import type { Config } from '../config.js';

export interface EmailMessage {
  emailAddress: string;
  subject: string;
  messageText: string;
}

export interface SmsMessage {
  phoneNumber: string;
  messageText: string;
}

/** Both methods reject within MESSAGE_TIMEOUT_MS, with an error that names no recipient. */
export interface MessageSender {
  sendEmail(message: EmailMessage): Promise<void>;
  sendSms(message: SmsMessage): Promise<void>;
}

/** Returns the error's code or name only, because an SMTP reply can quote the recipient. */
function getFailureCode(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'unknown error';
  }
  if ('code' in error && typeof error.code === 'string') {
    return error.code;
  }
  return error.cause ? getFailureCode(error.cause) : error.name;
}

/** Nodemailer's timeouts apply to each SMTP step; this one bounds the whole exchange. */
function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  const signal = AbortSignal.timeout(timeoutMs);
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason as Error));
  });
}

export function createMessageSender(config: Config): MessageSender {
  const timeoutMs = config.MESSAGE_TIMEOUT_MS;
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendEmail({ emailAddress, subject, messageText }) {
      const delivery = transport.sendMail({
        from: config.MAIL_FROM,
        to: emailAddress,
        subject,
        text: messageText,
      });
      await Promise.race([delivery, rejectAfterTimeout(timeoutMs)]).catch(
        (error: unknown) => {
          throw new Error(`SMTP delivery failed with ${getFailureCode(error)}`);
        },
      );
    },
    async sendSms(message) {
      const response = await fetch(config.SMS_RELAY_URL, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${config.SMS_RELAY_TOKEN}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error: unknown) => {
        throw new Error(
          `SMS relay request failed with ${getFailureCode(error)}`,
        );
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS relay responded with status ${response.status}`);
      }
    },
  };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';

import type { MessageLog } from './messageLog.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

const smsMessageSchema = z.strictObject({
  phoneNumber: z.e164(),
  messageText: z.string(),
});

export interface MessageReceivers {
  /** The settings that direct the production senders to these receivers. */
  environment: Record<'SMTP_URL' | 'SMS_RELAY_URL' | 'SMS_RELAY_TOKEN', string>;
  stop: () => Promise<void>;
}

function createSmtpServer(messageLog: MessageLog): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      buffer(stream)
        .then(bytes => PostalMime.parse(bytes))
        .then(({ text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            messageLog.addMessage({
              channel: 'email',
              recipient: address,
              text,
            });
          }
          callback();
        }, callback);
    },
  });
}

function createSmsRelay(
  messageLog: MessageLog,
  token: string,
): express.Express {
  return express().post('/messages', express.json(), (request, response) => {
    const message = smsMessageSchema.safeParse(request.body).data;
    if (request.get('Authorization') !== `Bearer ${token}`) {
      response.sendStatus(401);
    } else if (message) {
      messageLog.addMessage({
        channel: 'sms',
        recipient: message.phoneNumber,
        text: message.messageText,
      });
      response.sendStatus(202);
    } else {
      response.sendStatus(400);
    }
  });
}

/** Starts an SMTP server and an SMS relay on free loopback ports. Both write to `messageLog`. */
export async function startMessageReceivers(
  messageLog: MessageLog,
): Promise<MessageReceivers> {
  const relayToken = randomUUID();
  const smtpServer = createSmtpServer(messageLog);
  const smtpListener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  const relayServer: Server = createSmsRelay(messageLog, relayToken).listen(
    0,
    LOOPBACK_ADDRESS,
  );
  await Promise.all([
    once(smtpListener, 'listening'),
    once(relayServer, 'listening'),
  ]);

  return {
    environment: {
      SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${(smtpListener.address() as AddressInfo).port}`,
      SMS_RELAY_URL: `http://${LOOPBACK_ADDRESS}:${(relayServer.address() as AddressInfo).port}/messages`,
      SMS_RELAY_TOKEN: relayToken,
    },
    stop: async () => {
      relayServer.close().closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}

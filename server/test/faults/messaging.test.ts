import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { afterAll, describe, expect, it } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { IDENTIFIER_REQUEST_LIMIT } from '../../src/modules/auth/service.js';
import { createPhoneNumber } from '../support/messages.js';
import { startTestServer } from '../support/testServer.js';

// One TCP server stands in for both the SMTP server and the SMS relay. Each test sets its behaviour.
let handleConnection: (socket: Socket) => void;
const sockets: Socket[] = [];
const faultyServer = createServer(socket => {
  sockets.push(socket.on('error', () => socket.destroy()));
  handleConnection(socket);
}).listen(0, '127.0.0.1');
await once(faultyServer, 'listening');
afterAll(() => {
  sockets.forEach(socket => socket.destroy());
  faultyServer.close();
});

const address = `127.0.0.1:${(faultyServer.address() as AddressInfo).port}`;
const logLines: string[] = [];
const { request } = await startTestServer(
  {
    SMTP_URL: `smtp://${address}`,
    SMS_RELAY_URL: `http://${address}/messages`,
    MESSAGE_TIMEOUT_MS: '500',
  },
  createLogger('error', { write: line => logLines.push(line) }),
);

const requestCode = (identifier: string) =>
  request.post('/auth/request').send({ identifier });
const createEmailAddress = () => `${createPhoneNumber().slice(1)}@example.com`;

const ignoreClient = () => undefined;
const dropConnection = (socket: Socket) =>
  socket.once('data', () => socket.destroy()).write('220 ready\r\n');
const refuseHttpRequest = (socket: Socket) =>
  socket.once('data', () =>
    socket.end('HTTP/1.1 500 Error\r\nConnection: close\r\n\r\n'),
  );

function refuseRecipient(socket: Socket) {
  socket.write('220 ready\r\n');
  socket.on('data', command =>
    socket.write(
      String(command).startsWith('RCPT')
        ? `550 ${String(command)}`
        : '250 ok\r\n',
    ),
  );
}

/** Never idle, so only a timeout on the whole exchange ends it. */
function sendEndlessReply(socket: Socket) {
  socket.write('220 ready\r\n');
  const timer = setInterval(() => socket.write('250-wait\r\n'), 50);
  socket.on('close', () => clearInterval(timer));
}

describe.each([
  ['the SMTP server hangs', createEmailAddress, ignoreClient],
  [
    'the SMTP server never finishes a reply',
    createEmailAddress,
    sendEndlessReply,
  ],
  ['the SMTP server drops the connection', createEmailAddress, dropConnection],
  [
    'the SMTP server refuses the recipient',
    createEmailAddress,
    refuseRecipient,
  ],
  ['the SMS relay hangs', createPhoneNumber, ignoreClient],
  ['the SMS relay drops the connection', createPhoneNumber, dropConnection],
  ['the SMS relay answers 500', createPhoneNumber, refuseHttpRequest],
])('when %s', (_description, createIdentifier, behaviour) => {
  it('a code request gets 502, and the log has no identifier', async () => {
    handleConnection = behaviour;
    const identifier = createIdentifier();

    const { body } = await requestCode(identifier).expect(502);

    expect(body.code).toBe('delivery_failed');
    expect(logLines.join('')).toContain('Sign-in code delivery failed');
    expect(logLines.join('')).not.toContain(identifier);
  });
});

it("does not count failed deliveries against the identifier's limit", async () => {
  handleConnection = refuseHttpRequest;
  const identifier = createPhoneNumber();

  for (let count = 0; count <= IDENTIFIER_REQUEST_LIMIT.maxCount; count++) {
    await requestCode(identifier).expect(502);
  }
});

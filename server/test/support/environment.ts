/** A complete configuration. Nothing listens on its SMTP and relay addresses. */
export function createTestEnvironment(
  overrides: NodeJS.ProcessEnv = {},
): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: 'postgres://database.invalid/pehchaan',
    PORT: '0',
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://pehchaan.test',
    AUTH_SECRET: 'test-secret-with-at-least-32-characters',
    MEDIA_DIRECTORY: 'media',
    SMTP_URL: 'smtp://smtp.invalid',
    MAIL_FROM: 'Pehchaan <no-reply@pehchaan.test>',
    SMS_RELAY_URL: 'https://relay.invalid/messages',
    SMS_RELAY_TOKEN: 'test-relay-token',
    LOG_LEVEL: 'error',
    ...overrides,
  };
}

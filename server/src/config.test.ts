import { expect, it } from 'vitest';

import { createTestEnvironment } from '../test/support/environment.js';
import { readConfig } from './config.js';

it('has no default for an address or a secret', () => {
  const requiredNames =
    'DATABASE_URL PORT PUBLIC_URL AUTH_SECRET MEDIA_DIRECTORY SMTP_URL MAIL_FROM SMS_RELAY_URL SMS_RELAY_TOKEN'.split(
      ' ',
    );

  expect(() => readConfig({})).toThrow(
    requiredNames.map(name => `${name} is not set`).join('; '),
  );
});

it('names an invalid variable without printing its value', () => {
  expect(() =>
    readConfig(createTestEnvironment({ AUTH_SECRET: 'hunter2' })),
  ).toThrow(
    /^Invalid configuration: AUTH_SECRET is invalid \(expected at least 32 characters\)\.$/,
  );
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(
    readConfig(createTestEnvironment({ PUBLIC_URL: 'https://example.com/' }))
      .PUBLIC_URL,
  ).toBe('https://example.com');
});

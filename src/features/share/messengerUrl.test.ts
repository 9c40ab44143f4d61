import fc from 'fast-check';
import { buildMessengerUrl } from './messengerUrl';

it('encodes the message once', () => {
  expect(buildMessengerUrl('+919876543210', 'A & B\n50% #1+?')).toBe(
    'https://wa.me/919876543210?text=A%20%26%20B%0A50%25%20%231%2B%3F',
  );
});

it('replaces half a surrogate pair', () => {
  expect(buildMessengerUrl('+919876543210', '\uD83D')).toBe(
    'https://wa.me/919876543210?text=%EF%BF%BD',
  );
});

it('opens an empty chat without a message', () => {
  expect(buildMessengerUrl('+919876543210', '')).toBe(
    'https://wa.me/919876543210',
  );
});

it('carries any message unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), message => {
      expect(
        decodeURIComponent(
          buildMessengerUrl('+919876543210', message).split('?text=')[1] ?? '',
        ),
      ).toBe(message);
    }),
    { seed: 1 },
  );
});

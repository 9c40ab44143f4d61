import {
  buildDialUrl,
  buildMapSearchUrl,
  buildSmsUrl,
  USSD_CODE,
} from './bankLinks';

it('encodes the # of a USSD code', () => {
  expect(buildDialUrl(USSD_CODE)).toBe('tel:*99%23');
});

it.each([
  ['android', 'sms:5676766?body=IBAL%20123'],
  ['ios', 'sms:5676766&body=IBAL%20123'],
] as const)('builds the SMS link for %s', (system, expectedUrl) => {
  expect(buildSmsUrl('5676766', 'IBAL 123', system)).toBe(expectedUrl);
});

it.each([
  ['android', 'geo:0,0?q=Punjab%20%26%20Sind'],
  ['ios', 'https://maps.apple.com/?q=Punjab%20%26%20Sind'],
] as const)('builds the map query for %s', (system, expectedUrl) => {
  expect(buildMapSearchUrl('Punjab & Sind', system)).toBe(expectedUrl);
});

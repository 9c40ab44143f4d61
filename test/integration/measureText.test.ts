import { openBoldFont } from '../../dev/glyph-widths/fontFiles';
import { measureText } from '../../src/components/capture/measureText';
import { detectScript } from '../../src/utils/text';

it.each([
  'WWWW Mmmm 98765 43210 · priya@example.com',
  'प्रिय आशा जी, दीपावली की हार्दिक शुभकामनाएँ',
  'श्रीमती दृष्टि द्विवेदी, राष्ट्रीय उद्घाटन',
  'પ્રિય આશાબેન',
  'શ્રીમતી દૃષ્ટિ જીજ્ઞેશભાઈ, હૃદયપૂર્વક શુભેચ્છાઓ',
])('never underestimates the shaped width of %s', text => {
  const font = openBoldFont(detectScript(text));

  expect(measureText(text, detectScript(text))).toBeGreaterThanOrEqual(
    font.layout(text).advanceWidth / font.unitsPerEm,
  );
});

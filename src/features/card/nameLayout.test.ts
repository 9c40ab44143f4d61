import { fitText } from '../../components/capture/fitText';
import { fitNameFontSize, NAME_HEIGHT_RATIO } from './nameLayout';

function listLines(name: string) {
  const maxFontSize = fitNameFontSize(name, 790, 104);
  return fitText(name, {
    width: 790,
    maxHeight: 104 * NAME_HEIGHT_RATIO,
    maxFontSize,
  }).lines;
}

it('keeps the preferred size for a short name', () => {
  expect(fitNameFontSize('Priya Shah', 790, 104)).toBe(104);
});

it('shrinks a name a little rather than wrapping it', () => {
  expect(listLines('Rajeshkumar Patel')).toEqual(['Rajeshkumar Patel']);
});

it.each([
  'Priyadarshini Venkatanarasimharajuvaripeta Shah',
  'श्रीमती प्रियदर्शिनी लक्ष्मीनारायण चतुर्वेदी श्रीवास्तव',
  'શ્રીમતી પ્રિયદર્શિનીબેન ઘનશ્યામભાઈ ત્રિવેદી',
])('wraps %s between words', name => {
  expect(listLines(name).join(' ')).toBe(name);
});

it('breaks a word that would otherwise be illegible', () => {
  expect(listLines('W'.repeat(100)).length).toBeGreaterThan(1);
});

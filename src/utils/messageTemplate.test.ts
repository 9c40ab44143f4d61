import fc from 'fast-check';
import { fillMessage } from './messageTemplate';

describe('fillMessage', () => {
  it('fills both names', () => {
    expect(
      fillMessage('Hello {name}, welcome.\n– {agent}', {
        recipientName: 'Asha',
        agentName: 'Meera Shah',
      }),
    ).toBe('Hello Asha, welcome.\n– Meera Shah');
  });

  it.each([
    ['Happy birthday, {name}!', 'Happy birthday!'],
    ['नमस्ते {name}, आपका स्वागत है।', 'नमस्ते, आपका स्वागत है।'],
    ['{name}, સુપ્રભાત!', 'સુપ્રભાત!'],
    ['Thank you.\n– {agent}', 'Thank you.'],
  ])(
    'removes an empty name and its separator from %j',
    (template, expected) => {
      expect(fillMessage(template, { recipientName: ' ', agentName: '' })).toBe(
        expected,
      );
    },
  );

  it('inserts any name literally', () => {
    const nameArbitrary = fc.string({
      unit: fc.constantFrom('$&', '$1', '{agent}', '{name}', 'આ', ','),
      minLength: 1,
    });
    fc.assert(
      fc.property(nameArbitrary, recipientName => {
        expect(
          fillMessage('Hi {name}!', { recipientName, agentName: 'Meera' }),
        ).toBe(`Hi ${recipientName}!`);
      }),
      { seed: 6 },
    );
  });
});

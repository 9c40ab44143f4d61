import fc from 'fast-check';
import { buildClient, buildPolicy } from '../../../test/support/recordBuilders';
import { createSearchIndex, searchClients } from './clientSearch';

function searchNames(names: string[], query: string) {
  const index = createSearchIndex(
    names.map(name => buildClient({ name })),
    [],
  );
  return searchClients(index, { query }).map(client => client.name);
}

describe('search by name', () => {
  it('lists everyone in name order for an empty query', () => {
    expect(searchNames(['rohit', 'Asha', 'Meera'], ' ')).toEqual([
      'Asha',
      'Meera',
      'rohit',
    ]);
  });

  it('matches words in any order', () => {
    expect(searchNames(['Asha Patel', 'Asha Shah'], 'pat ash')).toEqual([
      'Asha Patel',
    ]);
  });

  it('ranks a word start above a match inside a word', () => {
    expect(searchNames(['Asha Patel', 'Nita Shah'], 'sha')).toEqual([
      'Nita Shah',
      'Asha Patel',
    ]);
  });

  it.each([
    ['asha', 'આશાબેન પટેલ'],
    ['patel', 'आशा पटेल'],
    ['kamlesh', 'कमलेश शर्मा'],
    ['laxmi', 'लक्ष्मी देवी'],
    ['singh', 'हरप्रीत सिंह'],
    ['pooja', 'પૂજા દેસાઈ'],
    ['ambalal', 'અંબાલાલ'],
    ['zala', 'ઝાલા'],
    ['मीरा', 'Meera Shah'],
    ['કમલેશ', 'Kamlesh Joshi'],
    ['आशा', 'આશા પટેલ'],
    ['mira', 'Meera Shah'],
    ['jose', 'José Dias'],
    ['फरहान', 'फ़रहान'],
    ['mehta', 'મહેતા'],
    ['મહેતા', 'Mehta'],
    ['मेहता', 'મહેતા'],
    ['rehman', 'રહેમાન'],
    ['mahesh', 'મહેશ'],
    ['choudhary', 'ચૌધરી'],
    ['મિસ્ત્રી', 'Mistry'],
    ['kapadia', 'કાપડિયા'],
    ['vyas', 'વ્યાસ'],
    ['rao', 'राव'],
  ])('%s finds %s', (query, name) => {
    expect(searchNames([name, 'Rohit Vora'], query)).toEqual([name]);
  });

  it('tells similar names apart across scripts', () => {
    expect(searchNames(['अशोक', 'आशा', 'उषा'], 'asha')).toEqual(['आशा']);
  });

  it('finds any client by the full name, whatever characters it has', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }).filter(name => !/\d/.test(name)),
        name => {
          expect(searchNames([name], name)).toEqual([name]);
        },
      ),
      { seed: 5 },
    );
  });
});

describe('search by other fields', () => {
  const asha = buildClient({
    phone: '+919876543210',
    city: 'Surat',
    tags: ['VIP'],
  });
  const rohit = buildClient({
    name: 'Rohit Desai',
    phone: '+919123400000',
    pipelineStage: 'prospect',
  });
  const index = createSearchIndex(
    [asha, rohit],
    [buildPolicy({ clientId: rohit.id, policyNo: 'P/0077-8899' })],
  );

  it.each(['98765', '98765 43210', '+91 98765-43210', '09876543210', '૯૮૭૬૫'])(
    'finds the phone number %s',
    query => {
      expect(searchClients(index, { query })).toEqual([asha]);
    },
  );

  it.each(['sur', 'સુરત'])('finds the city %s', query => {
    expect(searchClients(index, { query })).toEqual([asha]);
  });

  it.each(['00778899', 'p/0077-8899'])('finds the policy number %s', query => {
    expect(searchClients(index, { query })).toEqual([rohit]);
  });

  it('treats pattern characters in a query as text', () => {
    expect(searchClients(index, { query: '77[*\\' })).toEqual([]);
  });

  it('filters by stage', () => {
    expect(searchClients(index, { query: '', stage: 'prospect' })).toEqual([
      rohit,
    ]);
  });

  it('filters by tag', () => {
    expect(searchClients(index, { query: '', tag: 'VIP' })).toEqual([asha]);
  });
});

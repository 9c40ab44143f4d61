import { createTextSearch } from './textSearch';

const PAGES = [
  { title: 'Riders', body: 'Cover of ₹25 lakh for a term policy.' },
  { title: 'New Tech-Term', body: 'Online only.' },
  { title: 'मृत्यु दावा फ़ॉर्म', body: 'Form 3783' },
];
const searchPages = createTextSearch<(typeof PAGES)[number]>(page => ({
  primary: [page.title],
  secondary: [page.body],
}));

describe('createTextSearch', () => {
  it.each([
    ['ranks a title match first', 'TERM', ['New Tech-Term', 'Riders']],
    ['requires every word, in any order', 'onl tech', ['New Tech-Term']],
    ['does not match inside a word', 'line', []],
    ['finds an amount after the rupee sign', '25 lakh', ['Riders']],
    ['ignores a nukta', 'फॉर्म', ['मृत्यु दावा फ़ॉर्म']],
    ['accepts Gujarati digits', '૩૭૮૩', ['मृत्यु दावा फ़ॉर्म']],
    ['treats regular expression syntax as text', '[a-z]*', []],
    ['keeps everything for a blank query', '  ', PAGES.map(page => page.title)],
  ])('%s', (_description, query, expectedTitles) => {
    expect(searchPages(PAGES, query).map(page => page.title)).toEqual(
      expectedTitles,
    );
  });
});

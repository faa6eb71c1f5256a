import { buildNewPerformers, parseCastList } from '../castList';

describe('parseCastList', () => {
  test.each([
    ['CRLF and blank lines', 'Mara\r\n\r\n  Tobias  \r\n'],
    ['bullets', '• Mara\n- Tobias'],
    ['bullets from Word', '\uf0b7\tMara\no\tTobias'],
    ['numbering', '1. Mara\n2) Tobias'],
    ['a numbered spreadsheet column', '1\tMara\t\n2\tTobias\t'],
    ['headings and rules', 'Principals:\nMara\n-----\nTobias'],
    ['trailing commas', 'Mara,\nTobias,'],
    ['one line with commas', 'Mara, Tobias'],
    ['one spreadsheet row', 'Mara\tTobias'],
  ])('reads a list with %s', (_description, text) => {
    expect(parseCastList(text)).toEqual(['Mara', 'Tobias']);
  });

  test.each(['\t', ' ........ ', ' – '])('joins a role and an actor separated by %j', (separator) => {
    expect(parseCastList(`Mara${separator}Jo Lee\nTobias`)).toEqual(['Mara (Jo Lee)', 'Tobias']);
  });

  test('keeps numbers and punctuation that belong to a name', () => {
    const names = ['1st Witch', 'Dancer 2', 'Mary-Jane', 'Lane, a manservant', 'Dr. Chasuble'];
    expect(parseCastList(names.join('\n'))).toEqual(names);
  });

  test('truncates a name to 120 code points', () => {
    expect(parseCastList('𠮷'.repeat(130))).toEqual(['𠮷'.repeat(120)]);
  });
});

describe('buildNewPerformers', () => {
  test('skips a name that is already in the cast', () => {
    const cast = [{ name: 'Mara', label: 'MA', color: '#f87171' }];
    expect(buildNewPerformers(['mara', 'Tobias'], cast).map(({ name }) => name)).toEqual(['Tobias']);
  });

  test('gives 60 performers of one name different labels', () => {
    const performers = buildNewPerformers(Array(60).fill('Guard'), []);
    expect(new Set(performers.map(({ label }) => label)).size).toBe(60);
  });

  test('uses every colour before repeating one', () => {
    const performers = buildNewPerformers(Array(12).fill('Guard'), []);
    expect(new Set(performers.map(({ color }) => color)).size).toBe(12);
  });
});

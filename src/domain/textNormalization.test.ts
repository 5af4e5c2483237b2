import { normalizeText, splitTokens, splitWords } from './textNormalization';

describe('normalizeText', () => {
  it.each([
    ['ＲＡＭＥＮ　Ｇｏ', 'ramen go'],
    ['Café Müller', 'cafe muller'],
    ['Phở Đông', 'pho dong'],
    ['Weißes Smørrebrød', 'weisses smorrebrod'],
    ['İSTANBUL Fırın', 'istanbul firin'],
    ['ЁЛКА', 'елка'],
    ['ぎょうざ', 'ギョウザ'],
    ['ｷﾞｮｰｻﾞ', 'ギョーザ'],
    ['Suppen\u00adküche™', 'suppenkuche'],
  ])('normalizes "%s" to "%s"', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it.each(['パン', 'ソバ', '김밥', 'ข้าว'])(
    'keeps the marks and syllables of "%s"',
    text => {
      expect(normalizeText(text)).toBe(text);
    },
  );
});

describe('splitTokens', () => {
  it('splits Latin text into words and Japanese text into characters', () => {
    expect(splitTokens('ramen-go2の前、')).toEqual([
      'ramen',
      'go2',
      'の',
      '前',
    ]);
  });
});

describe('splitWords', () => {
  it('splits at punctuation and where Latin text meets Japanese', () => {
    expect(splitWords('cafe椿・本店')).toEqual(['cafe', '椿', '本店']);
  });
});

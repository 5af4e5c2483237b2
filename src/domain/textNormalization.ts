/** Removed before decomposition, which would turn them into letters. */
const TRADEMARK_PATTERN = /[™℠]/g;

/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and
 * variation selectors. Kana voicing marks and Thai vowels distinguish words.
 */
const OPTIONAL_MARK_PATTERN =
  /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0652]|[\ufe00-\ufe0f]/g;

/** The soft hyphen, zero-width characters and direction marks. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f]/g;

/** Letters that Unicode does not decompose, with their plain spellings. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
};

const SPECIAL_LETTER_PATTERN = new RegExp(
  `[${Object.keys(PLAIN_SPELLINGS).join('')}]`,
  'g',
);

const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const TOKEN_PATTERN =
  /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\d]+|[\p{L}\p{N}]\p{M}*/gu;

const SPACED_WORD_PATTERN =
  /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\d]+/gu;
const LETTER_RUN_PATTERN = /(?:[\p{L}\p{N}]\p{M}*)+/gu;

/** Removes differences of case, character width, accents and kana script. */
export function normalizeText(text: string): string {
  return text
    .replace(TRADEMARK_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(HIRAGANA_PATTERN, toKatakana)
    .replace(
      SPECIAL_LETTER_PATTERN,
      letter => PLAIN_SPELLINGS[letter] ?? letter,
    );
}

/**
 * Drops punctuation and spacing. A token is a whole word in Latin, Greek and
 * Cyrillic, and one character in other scripts, many of which have no spaces
 * (Japanese, Thai) or attach particles to names (Korean, Arabic).
 */
export function splitTokens(normalizedText: string): string[] {
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

/** Like `splitTokens`, but keeps a run of characters of a script without spaces together. */
export function splitWords(normalizedText: string): string[] {
  return (
    normalizedText
      .replace(SPACED_WORD_PATTERN, ' $& ')
      .match(LETTER_RUN_PATTERN) ?? []
  );
}

function toKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + KATAKANA_OFFSET);
}

import { splitTokens } from '../textNormalization';

const BRACKETED_PATTERN = /[([{<【〔〈《][^)\]}>】〕〉》]*[)\]}>】〕〉》]?/g;

/** Either side may be the name, as in "Best Thai Food | Baan Khao". */
const ALIAS_SEPARATOR = '|';

/** What precedes a branch or a tagline. "สาขา" is Thai for "branch". */
const SEPARATOR_PATTERN = /\s-|-\s|[–—~〜/,、:;@•·]|\s(?:at|by|am|im)\s|สาขา/;

/** What separates the words of a Japanese, Chinese, Korean or Thai name. */
const WORD_SEPARATOR_PATTERN = /[\s・「」『』]/;

/** Japanese, Chinese and Korean branch names end in "shop". */
const BRANCH_ENDING_PATTERN = /[店점]$/;
const BRAND_TOKEN_COUNT = 2;

const LATIN_RUN_PATTERN = /[\d ]*[a-z][ -~’]*/g;
const LATIN_LETTER_PATTERN = /[a-z]/;
const KANA_READING_PATTERN = /^\([ぁ-ー ]+\)$/;
const UNSPACED_SCRIPT_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}\p{Script=Thai}]/u;

/** Normalized articles, kinds of place and legal forms, which short names omit. */
const GENERIC_WORDS = new Set(
  [
    'the le la les el il der die das zum zur',
    'restaurant restaurante ristorante trattoria osteria pizzeria brasserie',
    'bistro cafe caffe coffee bar pub grill kitchen diner deli bakery',
    'backerei gasthaus wirtshaus imbiss кафе ресторан',
    'and co inc ltd gmbh',
  ].flatMap(splitTokens),
);

/**
 * Returns `normalizedName` and the shorter forms that directions may use for it.
 * A needless variant costs a line of detail, whereas a missing one discloses
 * the place, so doubtful forms are included.
 */
export function getNameVariants(normalizedName: string): string[] {
  const shortNames = normalizedName
    .split(ALIAS_SEPARATOR)
    .flatMap(getNameParts)
    .flatMap(part => [part, ...splitByScript(part)])
    .flatMap(name => [
      name,
      trimGenericWords(name),
      getBrandPrefix(name),
      ...getUnspacedWords(name),
    ]);

  return [...new Set([normalizedName, ...shortNames])];
}

/** Returns the main part and its translations, without branches or keywords. */
function getNameParts(name: string): string[] {
  const [mainPart, ...otherParts] = [
    ...name.replace(BRACKETED_PATTERN, ',').split(SEPARATOR_PATTERN),
    ...(name.match(BRACKETED_PATTERN) ?? []),
  ].filter(part => splitTokens(part).length > 0);
  if (mainPart === undefined) {
    return [];
  }

  // In "Pizzeria - Da Mario", the part after the separator is the name.
  return [
    mainPart,
    ...otherParts.filter(
      part => isGeneric(mainPart) || isTranslation(part, mainPart),
    ),
  ];
}

function isTranslation(part: string, mainPart: string): boolean {
  return (
    LATIN_LETTER_PATTERN.test(part) !== LATIN_LETTER_PATTERN.test(mainPart) ||
    KANA_READING_PATTERN.test(part)
  );
}

/** Splits a bilingual name into its Latin and its other runs. */
function splitByScript(name: string): string[] {
  return [
    ...(name.match(LATIN_RUN_PATTERN) ?? []),
    ...name.split(LATIN_RUN_PATTERN),
  ].filter(run => !isGeneric(run));
}

function isGeneric(name: string): boolean {
  return splitTokens(name).every(token => GENERIC_WORDS.has(token));
}

/** Removes leading and trailing generic words: "the ivy cafe" becomes "ivy". */
function trimGenericWords(name: string): string {
  const tokens = splitTokens(name);
  const genericFlags = tokens.map(token => GENERIC_WORDS.has(token));

  return tokens
    .slice(genericFlags.indexOf(false), genericFlags.lastIndexOf(false) + 1)
    .join(' ');
}

/**
 * In scripts without spaces, a space separates the brand from its cuisine and
 * district, in no fixed order, so each word may be the brand.
 */
function getUnspacedWords(name: string): string[] {
  return name
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => UNSPACED_SCRIPT_PATTERN.test(word));
}

/**
 * Nothing marks where the brand ends in "Golden Spoon Riverside" or "一蘭渋谷店",
 * but it comes first. Returns `name` if it shows no sign of a branch.
 */
function getBrandPrefix(name: string): string {
  const [firstUnspacedWord] = getUnspacedWords(name);
  const mayEndInBranch =
    firstUnspacedWord === undefined ||
    BRANCH_ENDING_PATTERN.test(firstUnspacedWord);

  return mayEndInBranch
    ? splitTokens(trimGenericWords(name)).slice(0, BRAND_TOKEN_COUNT).join(' ')
    : name;
}

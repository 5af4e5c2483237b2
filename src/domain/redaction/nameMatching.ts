import { normalizeText, splitTokens, splitWords } from '../textNormalization';

/** "Mueller" is "Müller", which is normalized to "muller". */
const UMLAUT_DIGRAPH_PATTERN = /([aou])e/g;

/**
 * Returns true if `text` shares a word with `placeName`, or two consecutive
 * characters in a script without spaces. A needless match costs a line of
 * detail, whereas a missed one discloses the place, so no word is exempt.
 */
export function containsPlaceName(text: string, placeName: string): boolean {
  const fragments = getFragments(unifySpelling(placeName));
  if (fragments.length === 0) {
    return containsSymbols(text, placeName);
  }

  const textTokens = splitTokens(unifySpelling(text));
  return fragments.some(fragment => containsFragment(textTokens, fragment));
}

function unifySpelling(text: string): string {
  return normalizeText(text).replace(UMLAUT_DIGRAPH_PATTERN, '$1');
}

/** Returns the whole name, its words and its pairs of tokens, all without spaces. */
function getFragments(name: string): string[] {
  const tokens = splitTokens(name);
  const pairs = tokens
    .slice(1)
    .map((token, index) => `${tokens[index]}${token}`);

  return tokens.length === 0
    ? []
    : [tokens.join(''), ...splitWords(name), ...pairs];
}

/** Returns true if consecutive `tokens` spell `fragment`, however it is split. */
function containsFragment(tokens: string[], fragment: string): boolean {
  return tokens.some((_, startIndex) => {
    let candidate = '';
    for (const token of tokens.slice(startIndex)) {
      candidate += token;
      if (candidate.length >= fragment.length) {
        break;
      }
    }
    return candidate === fragment;
  });
}

/** Matches a name of only punctuation or emoji, which tokens omit. */
function containsSymbols(text: string, placeName: string): boolean {
  const symbols = compactText(placeName);

  return symbols !== '' && compactText(text).includes(symbols);
}

/** Removes differences of width, spacing and emoji presentation (U+FE0F). */
function compactText(text: string): string {
  return text.normalize('NFKD').replace(/\s|\ufe0f/g, '');
}

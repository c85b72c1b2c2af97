/**
 * Finds where a long word may be divided. React Native cannot hyphenate on iOS, and a word that is
 * wider than its line is cut after whichever letter fits last.
 */

const SOFT_HYPHEN = "\u00ad";
const ZERO_WIDTH_SPACE = "\u200b";

/** Shorter words fit a list row of a 360 dp window at 130% text size. */
const LONG_WORD_PATTERN = /\S{17,}/g;
/** The later parts of the trades' common German compounds. "Dachausbau" has no part "haus". */
const COMPOUND_PART_PATTERN =
  /(?<=\p{L}{2})(abdichtung|abschluss|anlage|anstrich|arbeiten|(an|aus|ein|neu|um)bau|(aus)?tausch|belag|bühne|dämmung|eigentümer|erneuerung|erweiterung|farbe|fassade|gemeinschaft|genossenschaft|gerät|gesellschaft|(?<!c)haus|instandsetzung|kleber|maschine|mischer|modernisierung|montage|mörtel|platten?|profil|putz|raum|rechnung|renovierung|reparatur|sanierung|schneider|sockel|straße|system|technik|trockner|verbund|verlegung|verwaltung|wartung|wechsel|zimmer)/gu;

/** Returns the index of the compound's last part, if `word` ends in a known one. */
export function findCompoundEndingIndex(word: string): number | undefined {
  const matches = [...word.matchAll(COMPOUND_PART_PATTERN)];
  return matches.find((match) => match.index + match[0].length === word.length)?.index;
}

function markWordBreaks(word: string): string {
  // A hyphen would read as a part of the e-mail address.
  return word.includes("@")
    ? word.replace(/[@.](?=\w)/g, `${ZERO_WIDTH_SPACE}$&`)
    : word.replace(COMPOUND_PART_PATTERN, `${SOFT_HYPHEN}$&`);
}

export function hasLongWord(text: string): boolean {
  return text.search(LONG_WORD_PATTERN) >= 0;
}

/** Inserts invisible break opportunities into the long compounds and e-mail addresses of `text`. */
export function insertWordBreaks(text: string): string {
  return text.replace(LONG_WORD_PATTERN, markWordBreaks);
}

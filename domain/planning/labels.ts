/** Shortens names to the two short lines of a board cell, and keeps projects distinguishable. */
import { groupBy, sortBy } from "../../utils/collections";

export type Label = readonly [firstLine: string, secondLine: string];

interface LabelSource {
  id: string;
  name: string;
  /** The customer and the site, for projects whose names are alike. */
  context: string;
}

/** Words that identify no project. */
const STOP_WORD_PATTERN =
  /^(am|an|and|at|bei|der|die|dr\.|fam\.|familie|family|frau|für|gmbh|herr|im|in|of|the|und)$/i;
/** The consonants with which a German syllable can begin. */
const SYLLABLE_START_PATTERN =
  /(sch[lmnrw]?|c[hk]|[bfgkp][lr]|[dt]r|[b-df-hj-np-tv-z])(?=[aeiouäöü])/g;

function splitWords(text: string): string[] {
  return text
    .split(/[\s,:;()]+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word) && !STOP_WORD_PATTERN.test(word));
}

export function abbreviateText(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) {
    return text;
  }
  const prefix = characters.slice(0, maxLength - 1).join("");
  return `${prefix.replace(/[\s.-]+$/, "")}.`;
}

/** Returns how many of `words` fit into a line. The first one always counts. */
function countFittingWords(words: readonly string[], maxLength: number): number {
  const overflowIndex = words.findIndex(
    (_word, index) => words.slice(0, index + 1).join(" ").length > maxLength,
  );
  return overflowIndex === -1 ? words.length : Math.max(overflowIndex, 1);
}

function buildLabel(name: string, maxLength: number): Label {
  const words = splitWords(name);
  const takeLine = (): string =>
    abbreviateText(words.splice(0, countFittingWords(words, maxLength)).join(" "), maxLength);
  return words.length > 0 ? [takeLine(), takeLine()] : [abbreviateText(name, maxLength), ""];
}

/** Hyphenates a name that is one long word, because a compound's last part is its main noun. */
export function buildReservationLabel(name: string, maxLength: number): Label {
  const breakIndexes = [...name.matchAll(SYLLABLE_START_PATTERN)].map((match) => match.index);
  const [breakIndex] = sortBy(
    breakIndexes.filter((index) => index > 1 && index < maxLength),
    (index) => Math.abs(index - name.length / 2),
  );
  if (breakIndex === undefined || name.length <= maxLength || /[\s-]/.test(name)) {
    return buildLabel(name.replaceAll("-", " "), maxLength);
  }
  return [`${name.slice(0, breakIndex)}-`, abbreviateText(name.slice(breakIndex), maxLength)];
}

/** Returns "-dämmung" for "Fassadendämmung" beside "Fassadenanstrich". */
function findDistinctEnding(source: LabelSource, group: readonly LabelSource[]): string[] {
  const getFirstWord = ({ name }: LabelSource): string[] => [...(splitWords(name)[0] ?? "")];
  const words = group.map(getFirstWord);
  const word = getFirstWord(source);
  const start = word.findIndex((letter, index) => words.some((other) => other[index] !== letter));
  return start === -1 ? [] : [`-${word.slice(start).join("")}`];
}

/** Labels projects that share a first line with the words that the fewest of the others have. */
function labelSimilarProjects(
  firstLine: string,
  group: readonly LabelSource[],
  maxLength: number,
): [id: string, label: Label][] {
  const projects = group.map((source) => {
    const { id, name, context } = source;
    const words = [...splitWords(`${name} ${context}`), ...findDistinctEnding(source, group)];
    return { id, words: [...new Set(words.map((word) => abbreviateText(word, maxLength)))] };
  });
  const occurrences = groupBy(
    projects.flatMap(({ words }) => words),
    (word) => word,
  );
  const countProjects = (word: string): number => occurrences.get(word)?.length ?? 0;

  return projects.map(({ id, words }) => {
    const distinctWords = words.filter((word) => countProjects(word) < group.length);
    const [rarest = "", secondRarest] = sortBy(distinctWords, countProjects);
    const needsTwoWords = countProjects(rarest) > 1 && secondRarest !== undefined;
    return [id, needsTwoWords ? [rarest, secondRarest] : [firstLine, rarest]];
  });
}

function labelSingleProject(source: LabelSource, maxLength: number): [id: string, label: Label] {
  const [firstLine, secondLine] = buildLabel(source.name, maxLength);
  const [customerWord = ""] = splitWords(source.context);
  return [source.id, [firstLine, secondLine || abbreviateText(customerWord, maxLength)]];
}

/** Returns a different label for each project. Those that nothing else tells apart are numbered. */
export function buildProjectLabels(
  sources: readonly LabelSource[],
  maxLength: number,
): Map<string, Label> {
  const groups = groupBy(sources, ({ name }) => buildLabel(name, maxLength)[0]);
  const entries = [...groups].flatMap(([firstLine, group]) =>
    group.length > 1
      ? labelSimilarProjects(firstLine, group, maxLength)
      : group.map((source) => labelSingleProject(source, maxLength)),
  );
  const numberedEntries = [...groupBy(entries, ([, label]) => label.join("\n")).values()]
    .filter((equalEntries) => equalEntries.length > 1)
    .flat()
    .map(([id, [firstLine]], index) => [id, [firstLine, `#${index + 1}`]] as const);
  return new Map<string, Label>([...entries, ...numberedEntries]);
}

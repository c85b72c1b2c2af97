/** Fits names into the three short lines of a board cell, and keeps projects distinguishable. */
import { groupBy, sortBy } from "../../utils/collections";
import { measureText } from "../../utils/textLayout";
import { findCompoundEndingIndex } from "../wordBreaks";

export const LABEL_LETTER_SPACING = -0.2;

/** The room for a label, at the system's default text size. */
export interface LabelSpace {
  width: number;
  fontSize: number;
}

export interface Label {
  /** The name, with a line feed between its lines. */
  name: string;
  /** A last line: the customer, a quantity, or what tells a project from similar ones. */
  detail: string;
  fontSize: number;
}

export interface ProjectLabel extends Label {
  /** The unabbreviated words that tell the project from similar ones, if there are any. */
  distinction: string;
}

interface LabelSource {
  id: string;
  name: string;
  /** The customer and the site, for projects whose names are alike. */
  context: string;
}

const MAX_LINE_COUNT = 3;
/** A label's font shrinks by this much before a word is hyphenated or cut off. */
const FONT_SIZE_TOLERANCE = 1;
/** Words that identify no project. */
const STOP_WORD_PATTERN =
  /^(am|an|and|at|bei|der|die|dr\.|fam\.|familie|family|frau|für|gmbh|herr|im|in|of|the|und)$/i;
/** The consonants with which a German syllable can begin. */
const SYLLABLE_START_PATTERN =
  /(sch[lmnrw]?|c[hk]|[bfgkp][lr]|[dt]r|[b-df-hj-np-tv-z])(?=[aeiouäöü])/g;
const MIN_WORD_PART_LENGTH = 3;

function splitWords(text: string): string[] {
  return text
    .split(/[\s,:;()]+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word) && !STOP_WORD_PATTERN.test(word));
}

function measureLine(line: string, fontSize: number): number {
  return measureText(line, { size: fontSize, isBold: true }) + line.length * LABEL_LETTER_SPACING;
}

function fitsLine(line: string, { width, fontSize }: LabelSpace): boolean {
  return measureLine(line, fontSize - FONT_SIZE_TOLERANCE) <= width;
}

function truncateLine(line: string, space: LabelSpace): string {
  if (fitsLine(line, space)) {
    return line;
  }
  const characters = [...line];
  while (characters.length > 1 && !fitsLine(`${characters.join("")}...`, space)) {
    characters.pop();
  }
  return `${characters.join("").replace(/[\s.-]+$/, "")}…`;
}

/** Breaks a long word at its hyphen, before a compound's last part, or else between syllables. */
function hyphenateWord(word: string, space: LabelSpace): string[] {
  if (fitsLine(word, space)) {
    return [word];
  }
  const hyphenIndex = word.slice(0, -1).indexOf("-");
  if (hyphenIndex > 0) {
    return [word.slice(0, hyphenIndex + 1), word.slice(hyphenIndex + 1)];
  }
  const splitAt = (index: number): string[] => [`${word.slice(0, index)}-`, word.slice(index)];
  const syllableIndexes = [...word.matchAll(SYLLABLE_START_PATTERN)]
    .map((match) => match.index)
    .filter((index) => Math.min(index, word.length - index) >= MIN_WORD_PART_LENGTH)
    .filter((index) => splitAt(index).every((part) => fitsLine(part, space)));
  const breakIndex = findCompoundEndingIndex(word) ?? syllableIndexes.at(-1);
  return breakIndex === undefined ? [word] : splitAt(breakIndex);
}

function wrapName(name: string, maxLineCount: number, space: LabelSpace): string[] {
  const words = splitWords(name);
  const lines: string[] = [];
  let endsInWordPart = false;
  for (const word of words.length > 0 ? words : [name]) {
    const joinedLine = `${lines.at(-1)} ${word}`;
    const fitsFullSize = measureLine(joinedLine, space.fontSize) <= space.width;
    if (lines.length > 0 && !endsInWordPart && fitsFullSize) {
      lines[lines.length - 1] = joinedLine;
    } else {
      // The last line has no room below it for a word's second part.
      const parts = lines.length < maxLineCount - 1 ? hyphenateWord(word, space) : [word];
      lines.push(...parts);
      endsInWordPart = parts.length > 1;
    }
  }
  return lines.slice(0, maxLineCount).map((line) => truncateLine(line, space));
}

function assembleLabel(nameLines: readonly string[], fullDetail: string, space: LabelSpace): Label {
  const detail = truncateLine(fullDetail, space);
  const fitsFullSize = [...nameLines, detail].every(
    (line) => measureLine(line, space.fontSize) <= space.width,
  );
  const fontSize = space.fontSize - (fitsFullSize ? 0 : FONT_SIZE_TOLERANCE);
  return { name: nameLines.join("\n"), detail, fontSize };
}

/** Labels a machine, a material or an absence. */
export function buildLabel(name: string, detail: string, space: LabelSpace): Label {
  const nameLines = wrapName(name, detail ? MAX_LINE_COUNT - 1 : MAX_LINE_COUNT, space);
  return assembleLabel(nameLines, detail, space);
}

type WrappedSource = LabelSource & { nameLines: string[] };
type LabelEntry = [id: string, label: ProjectLabel];

/** Labels projects whose names look the same with the words that the fewest of the others have. */
function labelSimilarProjects(group: readonly WrappedSource[], space: LabelSpace): LabelEntry[] {
  const listWords = ({ name, context }: LabelSource): string[] => [
    ...new Set(splitWords(`${name} ${context}`)),
  ];
  const occurrences = groupBy(group.flatMap(listWords), (word) => word);
  const countProjects = (word: string): number => occurrences.get(word)?.length ?? 0;

  return group.map((source) => {
    const distinctWords = listWords(source).filter((word) => countProjects(word) < group.length);
    const [rarest = "", secondRarest] = sortBy(distinctWords, countProjects);
    const needsTwoWords = countProjects(rarest) > 1 && secondRarest !== undefined;
    const distinction = needsTwoWords ? `${rarest} ${secondRarest}` : rarest;
    const label =
      needsTwoWords && !fitsLine(distinction, space)
        ? assembleLabel(
            [...wrapName(source.name, 1, space), truncateLine(rarest, space)],
            secondRarest,
            space,
          )
        : assembleLabel(source.nameLines, distinction, space);
    return [source.id, { ...label, distinction }];
  });
}

function labelSingleProject(source: WrappedSource, space: LabelSpace): LabelEntry {
  const [customerWord = ""] = splitWords(source.context);
  const isCustomerInName = source.nameLines.join(" ").split(" ").includes(customerWord);
  const label = assembleLabel(source.nameLines, isCustomerInName ? "" : customerWord, space);
  return [source.id, { ...label, distinction: "" }];
}

/** Returns a different label for each project. Those that nothing else tells apart are numbered. */
export function buildProjectLabels(
  sources: readonly LabelSource[],
  space: LabelSpace,
): Map<string, ProjectLabel> {
  const groups = groupBy(
    sources.map((source) => ({
      ...source,
      nameLines: wrapName(source.name, MAX_LINE_COUNT - 1, space),
    })),
    ({ nameLines }) => nameLines.join("\n"),
  );
  const entries = [...groups.values()].flatMap((group) =>
    group.length > 1
      ? labelSimilarProjects(group, space)
      : group.map((source) => labelSingleProject(source, space)),
  );
  const entriesByText = groupBy(entries, ([, { name, detail }]) => `${name}\n${detail}`.trim());
  const numberedEntries = [...entriesByText.values()]
    .filter((equalEntries) => equalEntries.length > 1)
    .flat()
    .map(([id, label], index): LabelEntry => {
      const number = `#${index + 1}`;
      return [id, { ...label, detail: number, distinction: number }];
    });
  return new Map([...entries, ...numberedEntries]);
}

/** Builds lines from sources, and keeps them in step with those sources. */
import { v4 as createUuid } from "uuid";

import type { CalcLine, LineTemplate, Source, SourceIndex } from "./sources";
import type { CalcDoc } from "../../types/records";
import { groupBy } from "../../utils/collections";
import { calculateLineTotal, roundMoney, roundQuantity, sumDecimals, toDecimal } from "../money";

export function reviseLine(
  line: Omit<CalcLine, "total">,
  fields: Partial<CalcLine> = {},
): CalcLine {
  const revisedLine = { ...line, ...fields };
  return { ...revisedLine, total: calculateLineTotal(revisedLine) };
}

export function createLine(template: LineTemplate, qty = "1.000"): CalcLine {
  return reviseLine({ ...template, id: createUuid(), qty, sources: [] });
}

/** Sources with the same key share one line. */
function getGroupKey({ kind, id, template }: Source): string {
  const { itemId, name, unit, unitPrice } = template;
  return kind === "survey_entry" ? id : [kind, itemId ?? name, unit, Number(unitPrice)].join("|");
}

/** Returns the line's sources that still exist. */
export function resolveSources(line: CalcLine, index: SourceIndex): Source[] {
  return line.sources.flatMap((source) => index.get(source.id) ?? []);
}

/** Makes `sources`, with their current values, those of `line`. Its amount stays. */
export function linkSources(line: CalcLine, sources: readonly Source[]): CalcLine {
  const references = sources.map(({ kind, id, value }) => ({
    kind,
    id,
    value: roundQuantity(value),
  }));
  return { ...line, sources: references };
}

/** Like `linkSources`, but the line also takes its quantity, or an estimate's price, from them. */
export function applySources(line: CalcLine, sources: readonly Source[]): CalcLine {
  const linkedLine = linkSources(line, sources);
  const sum = sumDecimals(sources.map((source) => source.value));
  switch (sources[0]?.kind) {
    case "survey_entry":
      return reviseLine(linkedLine, { unitPrice: roundMoney(sum) });
    case "time_entry":
      return reviseLine(linkedLine, { qty: roundQuantity(sum.dividedBy(60)) });
    default:
      return reviseLine(linkedLine, { qty: roundQuantity(sum) });
  }
}

export function hasQuantity(line: CalcLine): boolean {
  return Number(line.qty) > 0;
}

/** Returns one line for each item and price, and one for each estimate. */
export function buildLinesFromSources(sources: readonly Source[]): CalcLine[] {
  return [...groupBy(sources, getGroupKey).values()]
    .flatMap((group) => (group[0] ? [applySources(createLine(group[0].template), group)] : []))
    .filter(hasQuantity);
}

export function isSameWork(first: CalcLine, second: CalcLine, index: SourceIndex): boolean {
  const [firstKey, secondKey] = [first, second].map((line) => {
    const source = index.get(line.sources.find(({ id }) => index.has(id))?.id ?? "");
    return source && getGroupKey(source);
  });
  return firstKey !== undefined && firstKey === secondKey && first.unit === second.unit;
}

/** Appends `addedLines`, except that more of the same work raises the existing line's quantity. */
export function mergeLines(
  lines: readonly CalcLine[],
  addedLines: readonly CalcLine[],
  index: SourceIndex,
): CalcLine[] {
  const mergedLines = [...lines];
  for (const addedLine of addedLines) {
    const line = mergedLines.find((candidate) => isSameWork(candidate, addedLine, index));
    if (line) {
      mergedLines[mergedLines.indexOf(line)] = reviseLine(line, {
        qty: roundQuantity(sumDecimals([line.qty, addedLine.qty])),
        sources: [...line.sources, ...addedLine.sources],
      });
    } else {
      mergedLines.push(addedLine);
    }
  }
  return mergedLines;
}

export function hasChangedSource(line: CalcLine, index: SourceIndex): boolean {
  return line.sources.some(({ id, value }) => {
    const source = index.get(id);
    return !source || !toDecimal(value).equals(source.value);
  });
}

/** Takes over the changed sources. A line whose sources have all been deleted is removed. */
export function refreshLines(lines: readonly CalcLine[], index: SourceIndex): CalcLine[] {
  return lines
    .flatMap((line) => {
      if (!hasChangedSource(line, index)) {
        return [line];
      }
      const sources = resolveSources(line, index);
      return sources.length > 0 ? [applySources(line, sources)] : [];
    })
    .filter(hasQuantity);
}

function isMeasured(line: CalcLine): boolean {
  return line.sources[0]?.kind === "measurement";
}

/** A quoted price or a price per measured unit usually includes the hours and the material. */
export function proposeLines(
  offeredLines: readonly CalcLine[],
  draft: Pick<CalcDoc, "quoteId" | "lines">,
): CalcLine[] {
  const isEffortIncluded =
    draft.quoteId !== null || [...draft.lines, ...offeredLines].some(isMeasured);
  return offeredLines.filter((line) => isMeasured(line) || !isEffortIncluded);
}

import { selectSources } from "./billingSelectors";
import { resolveSources } from "../../domain/billing/lines";
import type { CalcLine, Source } from "../../domain/billing/sources";
import { toLocalDate } from "../../domain/calendar";
import { formatArithmetic } from "../../domain/measurements";
import { sumDecimals } from "../../domain/money";
import { findTreeNode } from "../../domain/structure";
import { useFormatter } from "../../hooks/useFormatter";
import { useCompanyTable, useProjectRecords } from "../../hooks/useRecords";
import { useAppSelector } from "../../hooks/useStore";
import { groupBy } from "../../utils/collections";

interface SourceRow {
  id: string;
  /** A room with its path, or a day. */
  title: string;
  shortTitle: string;
  /** The arithmetic, or who logged it. */
  detail: string;
  value: string;
}

/** Describes where a line comes from: a row for each measurement, and one for each logged day. */
export function useSourceRows(projectId: string, line: CalcLine): SourceRow[] {
  const formatter = useFormatter();
  const nodes = useProjectRecords("structureNodes", projectId);
  const members = useCompanyTable("members");
  const index = useAppSelector((state) => selectSources(state, projectId));

  function describeSource({ kind, id, record }: Source): Omit<SourceRow, "value"> {
    if (kind === "measurement" || kind === "survey_entry") {
      const detail = kind === "measurement" ? formatArithmetic(record, formatter.formatInput) : "";
      const node = findTreeNode(nodes, record.nodeId);
      return { id, title: node?.path ?? "", shortTitle: node?.label ?? "", detail };
    }
    const date = kind === "usage" ? record.date : toLocalDate(record.start, formatter.timeZone);
    const detail = members[record.memberId]?.name ?? "";
    const title = formatter.formatDate(date, "weekdayShort");
    return { id: date, title, shortTitle: title, detail };
  }

  function formatValue({ kind, template }: Source, value: string): string {
    if (kind === "time_entry") {
      return formatter.formatDuration(Number(value));
    }
    return kind === "survey_entry"
      ? formatter.formatMoney(value)
      : formatter.formatQuantity(value, template.unit);
  }

  const entries = resolveSources(line, index).map((source) => ({
    ...describeSource(source),
    source,
  }));
  return [...groupBy(entries, (entry) => entry.id).values()].flatMap((group) => {
    const [first] = group;
    const sum = sumDecimals(group.map((entry) => entry.source.value)).toFixed();
    const detail = [...new Set(group.map((entry) => entry.detail))].join(", ");
    return first ? [{ ...first, detail, value: formatValue(first.source, sum) }] : [];
  });
}

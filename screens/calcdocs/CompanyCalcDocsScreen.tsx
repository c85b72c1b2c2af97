import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { CalcDocListRow } from "./CalcDocListRow";
import { ExportButton } from "./ExportButton";
import { OutstandingCard } from "./OutstandingCard";
import { useCompanySummaries } from "./useSummaries";
import {
  BarControls,
  ChipRow,
  EmptyState,
  ListSkeleton,
  NoResults,
  Notice,
  RecordList,
  ScreenLayout,
  SearchField,
  TopBar,
} from "../../components";
import {
  type CalcDocState,
  type CalcDocSummary,
  getCalcDocState,
} from "../../domain/billing/summaries";
import { getLegalName } from "../../domain/contacts";
import { useCompanyTable } from "../../hooks/useRecords";
import { useSearch } from "../../hooks/useSearch";
import { useToday } from "../../hooks/useToday";

const FILTERS = ["open", "overdue", "draft", "quotes", "paid", "cancelled"] as const;

type Filter = (typeof FILTERS)[number];
type Entry = CalcDocSummary & { caption: string; state: CalcDocState };

const STATES_BY_FILTER: Record<Filter, readonly CalcDocState[]> = {
  open: ["open", "overdue"],
  overdue: ["overdue"],
  draft: ["draft"],
  quotes: ["pending", "expired", "accepted", "declined"],
  paid: ["paid", "overpaid", "settled"],
  cancelled: ["cancelled"],
};

function filterEntries(entries: readonly Entry[], filter: Filter | null): readonly Entry[] {
  return filter ? entries.filter(({ state }) => STATES_BY_FILTER[filter].includes(state)) : entries;
}

function getEntryTexts(entry: Entry): (string | null)[] {
  return [entry.number, entry.caption];
}

function useEntries(summaries: readonly CalcDocSummary[]): Entry[] {
  const projects = useCompanyTable("projects");
  const contacts = useCompanyTable("contacts");
  const today = useToday();
  return useMemo(
    () =>
      summaries.map((summary) => {
        const project = projects[summary.projectId];
        const contact = contacts[project?.contactId ?? ""];
        const buyerName = summary.buyerName ?? (contact && getLegalName(contact));
        const caption = [buyerName, project?.name].filter(Boolean).join(" · ");
        return { ...summary, caption, state: getCalcDocState(summary, today) };
      }),
    [summaries, projects, contacts, today],
  );
}

export function CompanyCalcDocsScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<Filter | null>(null);
  const { summaries, isLoading, isPossiblyOutdated } = useCompanySummaries();
  const matches = useSearch(useEntries(summaries), query, getEntryTexts);
  const shownEntries = filterEntries(matches, filter);
  const outdatedNotice = isPossiblyOutdated && (
    <Notice isStrip message={t("calcdocs.possiblyOutdated")} />
  );

  if (summaries.length === 0) {
    return (
      <ScreenLayout topBar={<TopBar title={t("calcdocs.title")} />}>
        {outdatedNotice}
        {isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            illustration="file-document-outline"
            title={t("calcdocs.empty.title")}
            message={t("calcdocs.empty.companyMessage")}
          />
        )}
      </ScreenLayout>
    );
  }

  const options = [null, ...FILTERS].map((value) => {
    const name = t(value ? `calcdocs.filters.${value}` : "common.all");
    return { value, label: `${name} ${filterEntries(matches, value).length}` };
  });
  const topBar = (
    <TopBar title={t("calcdocs.title")} actions={<ExportButton />}>
      <BarControls>
        <SearchField placeholder={t("calcdocs.search")} value={query} onChange={setQuery} />
        <ChipRow label={t("common.status")} options={options} value={filter} onChange={setFilter} />
      </BarControls>
    </TopBar>
  );
  return (
    <ScreenLayout topBar={topBar}>
      {outdatedNotice}
      {shownEntries.length > 0 ? (
        <RecordList
          items={shownEntries}
          header={<OutstandingCard summaries={matches} />}
          renderItem={(entry) => <CalcDocListRow summary={entry} caption={entry.caption} />}
        />
      ) : (
        <NoResults
          onReset={() => {
            setQuery("");
            setFilter(null);
          }}
        />
      )}
    </ScreenLayout>
  );
}

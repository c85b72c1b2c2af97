/** How the Sync screen names a record of each collection, and where the user corrects it. */
import type { IconName } from "../../components";
import { toLocalDate } from "../../domain/calendar";
import { getItemName } from "../../domain/measurements";
import { getReservationName } from "../../domain/planning/assignments";
import type {
  CatalogItem,
  CollectionName,
  Member,
  RecordOf,
  RecordTable,
} from "../../types/records";
import type { Formatter } from "../../utils/formatter";

interface PresenterContext extends Formatter {
  catalogItems: RecordTable<CatalogItem>;
  members: RecordTable<Member>;
}

export interface RecordPresenter<C extends CollectionName> {
  icon: IconName;
  describeRecord(record: RecordOf<C>, context: PresenterContext): string;
  /** A screen that takes `RecordEditorParams`, with `projectId` for a project's record. */
  editorRoute?: keyof ReactNavigation.RootParamList;
  /** The editor offers other projects, so it also opens after the project was deleted. */
  canChangeProject?: boolean;
}

function describeByDate({ date }: { date: string }, { formatDate }: PresenterContext): string {
  return formatDate(date, "weekdayShort");
}

function joinParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(", ");
}

const PRESENTERS: { [C in CollectionName]: RecordPresenter<C> } = {
  absences: {
    icon: "calendar-remove-outline",
    describeRecord: ({ memberId, start, end }, { members, formatDateRange }) =>
      joinParts(members[memberId]?.name, formatDateRange(start, end)),
    editorRoute: "AbsenceForm",
  },
  assignments: {
    icon: "calendar-month-outline",
    describeRecord: (assignment, context) =>
      joinParts(
        assignment.memberId
          ? context.members[assignment.memberId]?.name
          : getReservationName(assignment),
        describeByDate(assignment, context),
      ),
    editorRoute: "PlanCorrection",
    canChangeProject: true,
  },
  calcdocs: {
    icon: "file-document-outline",
    describeRecord: ({ number, gross }, { formatMoney }) => number ?? formatMoney(gross),
    editorRoute: "CalcDocRecovery",
  },
  catalogItems: {
    icon: "book-open-outline",
    describeRecord: ({ name }) => name,
    editorRoute: "CatalogItemForm",
  },
  companies: {
    icon: "domain",
    describeRecord: ({ name }) => name,
    editorRoute: "CompanyCorrection",
  },
  contacts: {
    icon: "account-outline",
    describeRecord: ({ name }) => name,
    editorRoute: "ContactForm",
  },
  dailyReports: {
    icon: "clipboard-text-outline",
    describeRecord: describeByDate,
    editorRoute: "DailyReportForm",
  },
  documents: { icon: "file-outline", describeRecord: ({ name }) => name },
  measurements: {
    icon: "ruler",
    describeRecord: (measurement, context) =>
      `${getItemName(measurement, context.catalogItems)}, ${context.formatQuantity(measurement.quantity, measurement.unit)}`,
    editorRoute: "MeasurementEditor",
  },
  members: { icon: "account-outline", describeRecord: ({ name }) => name },
  payments: {
    icon: "cash",
    describeRecord: ({ amount }, { formatMoney }) => formatMoney(amount),
    editorRoute: "PaymentForm",
  },
  photos: { icon: "camera-outline", describeRecord: ({ note }) => note, editorRoute: "PhotoForm" },
  projects: {
    icon: "briefcase-outline",
    describeRecord: ({ name }) => name,
    editorRoute: "ProjectForm",
  },
  sketches: { icon: "draw", describeRecord: ({ name }) => name, editorRoute: "SketchEditor" },
  stepTemplates: {
    icon: "format-list-checks",
    describeRecord: ({ trade }, { formatTrade }) => formatTrade(trade),
    editorRoute: "StepTemplateForm",
  },
  steps: { icon: "format-list-checks", describeRecord: ({ title }) => title },
  structureNodes: { icon: "file-tree-outline", describeRecord: ({ label }) => label },
  surveyEntries: {
    icon: "home-search-outline",
    describeRecord: ({ notes }) => notes,
    editorRoute: "SurveyEntryForm",
  },
  tasks: {
    icon: "check-circle-outline",
    describeRecord: ({ title }) => title,
    editorRoute: "TaskForm",
  },
  timeEntries: {
    icon: "timer-outline",
    describeRecord: ({ start, end }, { formatDate, formatTime, timeZone }) =>
      `${formatDate(toLocalDate(start, timeZone), "weekdayShort")}, ${formatTime(start)}–${end ? formatTime(end) : ""}`,
    editorRoute: "TimeEntryForm",
  },
  usages: {
    icon: "package-variant-closed",
    describeRecord: (usage, context) =>
      `${getItemName(usage, context.catalogItems)}, ${context.formatQuantity(usage.qty, usage.unit)}`,
    editorRoute: "UsageForm",
  },
};

export function getPresenter<C extends CollectionName>(collection: C): RecordPresenter<C> {
  return PRESENTERS[collection];
}

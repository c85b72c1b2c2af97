import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { parseISO } from "date-fns/parseISO";
import { getFixedT } from "i18next";

import { isTradeKey } from "../constants/trades";
import { toLocalTime } from "../domain/calendar";
import type { Language, Unit } from "../types/records";

const LOCALES = {
  de: {
    tag: "de-DE",
    dateLocale: de,
    decimalSeparator: ",",
    datePatterns: {
      full: "dd.MM.yyyy",
      day: "d.",
      dayMonth: "d. MMM",
      weekday: "EEEEEE",
      weekdayShort: "EEEEEE, d. MMM",
      weekdayLong: "EEEE, d. MMMM",
      weekdayName: "EEEE",
      month: "MMMM yyyy",
    },
  },
  en: {
    tag: "en-GB",
    dateLocale: enGB,
    decimalSeparator: ".",
    datePatterns: {
      full: "d MMM yyyy",
      day: "d",
      dayMonth: "d MMM",
      weekday: "EEE",
      weekdayShort: "EEE, d MMM",
      weekdayLong: "EEEE, d MMMM",
      weekdayName: "EEEE",
      month: "MMMM yyyy",
    },
  },
};

type DateStyle = keyof typeof LOCALES.en.datePatterns;
/** A decimal string or a number. */
type Numeric = string | number;

/** Formats values for display. A date is `YYYY-MM-DD`; an instant is an ISO 8601 timestamp. */
export interface Formatter {
  language: Language;
  timeZone: string;
  /** "€1,234.50"; a unit price keeps its fractions of a cent. */
  formatMoney(amount: string): string;
  /** "14.700 m²" for measured units, otherwise without trailing zeros: "2 pc". */
  formatQuantity(quantity: Numeric, unit: Unit): string;
  /** Up to three decimal places, without trailing zeros. */
  formatNumber(value: Numeric): string;
  /** The text of a number field: no grouping, and at least `minDecimalPlaces`. */
  formatInput(value: Numeric | null | undefined, minDecimalPlaces?: number): string;
  /** The text of a price field. It avoids three decimal places, which would be ambiguous. */
  formatPriceInput(price: string | null | undefined): string;
  formatDate(date: string, style?: DateStyle): string;
  /** "11–22 Jan" or "28 Jan – 3 Feb". */
  formatDateRange(startDate: string, endDate: string): string;
  /** "07:32" in the company's time zone. */
  formatTime(instant: string): string;
  /** "8:05 h". */
  formatDuration(minutes: number): string;
  formatFileSize(sizeBytes: number): string;
  formatTrade(trade: string): string;
}

const MEASURED_UNITS: readonly Unit[] = ["m", "m2", "m3"];

export function createFormatter(language: Language, timeZone: string): Formatter {
  const { tag, dateLocale, datePatterns, decimalSeparator } = LOCALES[language];
  const t = getFixedT(language);
  const moneyFormat = new Intl.NumberFormat(tag, {
    style: "currency",
    currency: "EUR",
    minimumFractionDigits: 2,
    maximumFractionDigits: 5,
  });
  const numberFormat = new Intl.NumberFormat(tag, { maximumFractionDigits: 3 });
  const measuredFormat = new Intl.NumberFormat(tag, { minimumFractionDigits: 3 });

  function formatDate(date: string, style: DateStyle = "full"): string {
    return format(parseISO(date), datePatterns[style], { locale: dateLocale });
  }

  function formatInput(value: Numeric | null | undefined, minDecimalPlaces = 0): string {
    if (value === null || value === undefined) {
      return "";
    }
    const decimalPlaces = String(Number(value)).split(".")[1]?.length ?? 0;
    const text = Number(value).toFixed(Math.max(decimalPlaces, minDecimalPlaces));
    return text.replace(".", decimalSeparator);
  }

  return {
    language,
    timeZone,
    formatDate,
    formatInput,
    formatMoney: (amount) => moneyFormat.format(Number(amount)),
    formatNumber: (value) => numberFormat.format(Number(value)),
    formatTime: (instant) => toLocalTime(instant, timeZone),
    formatTrade: (trade) => (isTradeKey(trade) ? t(`common.trades.${trade}`) : trade),

    formatQuantity(quantity, unit) {
      const quantityFormat = MEASURED_UNITS.includes(unit) ? measuredFormat : numberFormat;
      return `${quantityFormat.format(Number(quantity))} ${t(`common.units.${unit}`)}`;
    },

    formatPriceInput: (price) => formatInput(price, 2).replace(/[.,]\d{3}$/, "$&0"),

    formatDateRange(startDate, endDate) {
      const end = formatDate(endDate, "dayMonth");
      if (startDate === endDate) {
        return end;
      }
      const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
      return isSameMonth
        ? `${formatDate(startDate, "day")}–${end}`
        : `${formatDate(startDate, "dayMonth")} – ${end}`;
    },

    formatDuration(minutes) {
      const wholeMinutes = Math.round(minutes);
      return `${Math.floor(wholeMinutes / 60)}:${String(wholeMinutes % 60).padStart(2, "0")} h`;
    },

    formatFileSize(sizeBytes) {
      const kilobytes = Math.ceil(sizeBytes / 1024);
      return kilobytes < 1000
        ? `${kilobytes} kB`
        : `${numberFormat.format(Number((kilobytes / 1024).toFixed(1)))} MB`;
    },
  };
}

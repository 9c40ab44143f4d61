import type { CalendarDate } from '../../../utils/dates';
import { INPUT_LIMITS } from '../../../utils/finance';
import { parseAmount } from '../../../utils/money';
import { countGraphemes, listGraphemes } from '../../../utils/text';
import { cleanCellText, isBlankMarker } from './cellText';
import { isYearlessDate, parseDate, type DateOrder } from './dateParser';
import type { ColumnMapping, ImportField, TableRow } from './importTable';

/** An `error` leaves the row out, a `warning` loses a value, and a `notice` reports an assumption. */
export const ISSUE_SEVERITIES = {
  extraCells: 'error',
  unreadableCard: 'error',
  missingName: 'error',
  unreadableName: 'error',
  longName: 'error',
  missingPhone: 'error',
  invalidPhone: 'error',
  scientificPhone: 'error',
  scientificNumber: 'warning',
  invalidValue: 'warning',
  invalidDate: 'warning',
  otherDateOrder: 'warning',
  shortenedText: 'warning',
  yearlessDate: 'notice',
  assumedMode: 'notice',
  previousClient: 'notice',
} as const;

export type IssueCode = keyof typeof ISSUE_SEVERITIES;

export interface RowIssue {
  code: IssueCode;
  field: ImportField | null;
  /** The cell's text. */
  value: string;
}

export interface ParseOptions {
  headers: string[];
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  currentYear: number;
}

/** Bounds the size of a text, as the server does, because one grapheme can hold any number of marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** As in the header "Sum assured (lakh)". */
const AMOUNT_UNIT = /\b(?:lakh|lac|crore)|लाख|લાખ/i;

/** `18.400` may be grouped in the European way, since rupees have only two decimals. */
function parseUnambiguousAmount(text: string): number | null {
  return /^\d{1,3}\.\d{3}$/.test(text) ? null : parseAmount(text);
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return (
    text.length <= maxLength ||
    (text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME &&
      countGraphemes(text) <= maxLength)
  );
}

/** Reads the cells of one row by field, and collects an issue for each one that it cannot use as written. */
export class CellReader {
  readonly issues: RowIssue[] = [];

  constructor(
    private readonly row: TableRow,
    private readonly options: ParseOptions,
  ) {}

  getText(field: ImportField): string {
    const columnIndex = this.options.mapping[field];
    const cell =
      columnIndex === undefined ? undefined : this.row.cells[columnIndex];
    return cell ? cleanCellText(cell) : '';
  }

  hasValue(field: ImportField): boolean {
    return !isBlankMarker(this.getText(field));
  }

  /** Returns null, the value of a cell that has an issue. */
  reportIssue(code: IssueCode, field: ImportField | null): null {
    this.issues.push({ code, field, value: field ? this.getText(field) : '' });
    return null;
  }

  readText(field: ImportField, maxLength: number): string {
    const text =
      field === 'notes'
        ? this.getText(field)
        : this.getText(field).replace(/\s*\n\s*/g, ' ');
    if (isWithinLength(text, maxLength)) {
      return text;
    }
    this.reportIssue('shortenedText', field);
    const boundedText = cleanCellText(
      text.slice(0, maxLength * MAX_CODE_UNITS_PER_GRAPHEME),
    );
    return listGraphemes(boundedText).slice(0, maxLength).join('').trim();
  }

  readValue<Value>(
    field: ImportField,
    parseValue: (text: string) => Value | null,
  ): Value | null {
    const text = this.getText(field);
    return isBlankMarker(text)
      ? null
      : (parseValue(text) ?? this.reportIssue('invalidValue', field));
  }

  /** 0 stands for an amount that is not recorded. */
  readAmount(field: ImportField): number {
    const amount = this.readValue(field, text => {
      const { headers, mapping } = this.options;
      const headerUnit = AMOUNT_UNIT.exec(
        headers[mapping[field] ?? -1] ?? '',
      )?.[0];
      const hasUnit = headerUnit !== undefined && /\d$/.test(text);
      const rupees = hasUnit
        ? parseAmount(`${text} ${headerUnit}`)
        : parseUnambiguousAmount(text);
      return rupees !== null && rupees <= INPUT_LIMITS.amount.max
        ? rupees
        : null;
    });
    return amount ?? 0;
  }

  /** `maxYearsAhead` bounds the date, and selects the century of a two-digit year. */
  readDate(field: ImportField, maxYearsAhead: number): CalendarDate | null {
    const text = this.getText(field);
    if (isBlankMarker(text)) {
      return null;
    }
    const { dateOrder, currentYear } = this.options;
    const latestYear = currentYear + maxYearsAhead;
    const date = parseDate(text, { dateOrder, latestYear });
    if (date) {
      return date;
    }
    if (
      parseDate(text, {
        dateOrder: dateOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst',
        latestYear,
      })
    ) {
      return this.reportIssue('otherDateOrder', field);
    }
    return this.reportIssue(
      isYearlessDate(text) ? 'yearlessDate' : 'invalidDate',
      field,
    );
  }
}

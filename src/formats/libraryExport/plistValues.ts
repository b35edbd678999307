import type { PlistValue } from './plistScanner';

/** The wanted values of one dictionary, by key. */
export type PlistValues = Map<string, PlistValue>;

/** Empty when absent or not UTF-8. */
export const trimmed = (value?: PlistValue): string => (value ? value.trim() : '');

/** Null when absent, NaN when unreadable. */
export const wholeNumber = (value?: PlistValue): number | null => {
    if (!value?.trim()) return null;
    const number = Math.round(Number(value));
    return Number.isSafeInteger(number) && number >= 0 ? number : NaN;
};

// Each field is bounded here, since Hermes rolls month 13 or hour 25 over where other engines refuse it.
const DAY = /\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/.source;
const CLOCK = /(?:[01]\d|2[0-3]):[0-5]\d/.source;
const ISO_DATE = new RegExp(`^(${DAY})(?:[T ](${CLOCK}(?::[0-5]\\d(?:\\.\\d+)?)?)(Z|[+-]${CLOCK})?)?$`);

/** Engines roll 31 February over into March. */
const isInItsMonth = (date: string): boolean => {
    const day = Number(date.slice(8));
    return (
        day <= 28 ||
        new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, day)).getUTCDate() === day
    );
};

/** Milliseconds since 1970; null when absent, NaN when unreadable. Property lists keep time in UTC, zone or no zone. */
export const timestamp = (value?: PlistValue): number | null => {
    const text = trimmed(value);
    if (!text) return null;
    const parts = ISO_DATE.exec(text);
    return parts && isInItsMonth(parts[1]) ? Date.parse(`${parts[1]}T${parts[2] ?? '00:00'}${parts[3] ?? 'Z'}`) : NaN;
};

/** A slice of a string can keep the whole string alive. Keeping a copy instead lets the file's text go. */
export const deepCopy = <T>(value: T): T => JSON.parse(JSON.stringify(value)) as T;

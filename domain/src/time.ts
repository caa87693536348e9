import { UTCDate } from '@date-fns/utc';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const INDIA_TIME_ZONE = 'Asia/Kolkata';
/** India Standard Time has no daylight saving, so a fixed offset is exact. */
export const INDIA_OFFSET_MS = 330 * MINUTE_MS;

/** Returns a date whose calendar fields read as India Standard Time in any device time zone. */
export function toIndiaDate(epochMs: number): UTCDate {
  return new UTCDate(epochMs + INDIA_OFFSET_MS);
}

export function getIndiaDayStart(epochMs: number): number {
  return Math.floor((epochMs + INDIA_OFFSET_MS) / DAY_MS) * DAY_MS - INDIA_OFFSET_MS;
}

/** Formats as `YYYY-MM-DD`. */
export function formatIndiaIsoDate(epochMs: number): string {
  return toIndiaDate(epochMs).toISOString().slice(0, 10);
}

/** Formats as `HH:mm`. */
export function formatIndiaIsoTime(epochMs: number): string {
  return toIndiaDate(epochMs).toISOString().slice(11, 16);
}

/** Converts `isoDate` (`YYYY-MM-DD`) and `isoTime` (`HH:mm`) to epoch milliseconds. */
export function parseIndiaDateTime(isoDate: string, isoTime: string): number {
  return Date.parse(`${isoDate}T${isoTime}:00Z`) - INDIA_OFFSET_MS;
}

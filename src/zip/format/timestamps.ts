const DOS_EPOCH_YEAR = 1980;
const DOS_LAST_YEAR = 2107;
/** 1980-01-01 00:00:00 */
const MIN_DOS_DATE_TIME = 0x00210000;
/** 2107-12-31 23:59:58 */
const MAX_DOS_DATE_TIME = 0xff9fbf7d;
const MAX_UNIX_SECONDS = 0xffffffff;

/** Encodes local time, clamped to the format's years: the date in the high 16 bits (4.4.6). */
export function encodeDosDateTime(timeMs: number): number {
  const date = new Date(timeMs);
  const year = date.getFullYear();
  if (year < DOS_EPOCH_YEAR) return MIN_DOS_DATE_TIME;
  if (year > DOS_LAST_YEAR) return MAX_DOS_DATE_TIME;
  const dosDate = ((year - DOS_EPOCH_YEAR) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return dosDate * 0x10000 + dosTime;
}

/** Encodes UTC for the extended timestamp field, which extractors read as unsigned. */
export function encodeUnixTime(timeMs: number): number {
  return Math.min(Math.max(Math.floor(timeMs / 1000), 0), MAX_UNIX_SECONDS);
}

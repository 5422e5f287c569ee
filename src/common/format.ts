const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const integerFormat = new Intl.NumberFormat('en-US');

/** Splits a size into its number and decimal unit: 176_400_000 gives "176.4" and "MB". */
export function formatByteParts(sizeBytes: number): { value: string; unit: string } {
  let value = sizeBytes;
  let unit = 'B';
  for (const nextUnit of BYTE_UNITS) {
    // 999.95 and above would round to "1000.0".
    if (value < 999.95) break;
    value /= 1000;
    unit = nextUnit;
  }
  return { value: value.toFixed(unit === 'B' ? 0 : 1), unit };
}

/** Formats a measured size: "53.0 MB". */
export function formatBytes(sizeBytes: number): string {
  const { value, unit } = formatByteParts(sizeBytes);
  return `${value} ${unit}`;
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats `count` with its noun: "1 file", "2,000 files". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a size that someone chose, without trailing zeros: "18 MB", "7.25 MB". */
export function formatRoundBytes(sizeBytes: number): string {
  const { unit } = formatByteParts(sizeBytes);
  const unitBytes = 1000 ** (BYTE_UNITS.indexOf(unit) + 1);
  return `${Number((sizeBytes / unitBytes).toFixed(3))} ${unit}`;
}

/** Formats progress, naming a shared unit once: "112.9 of 176.4 MB", "412.0 MB of 1.1 GB". */
export function formatByteProgress(doneBytes: number, totalBytes: number): string {
  const done = formatByteParts(doneBytes);
  const hasSameUnit = doneBytes === 0 || done.unit === formatByteParts(totalBytes).unit;
  return `${hasSameUnit ? done.value : formatBytes(doneBytes)} of ${formatBytes(totalBytes)}`;
}

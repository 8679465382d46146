// Formats and parses counts, shillings and sizes. A unit never breaks away from its number.

/** Formats 1204 as "1,204". */
export function formatCount(count: number): string {
  return String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatUgx(amountUgx: number): string {
  return `UGX\u00a0${formatCount(amountUgx)}`;
}

/** Parses "20,000", "20 000", "UGX 20000" or "20,000/=". Returns undefined unless `text` is whole shillings. */
export function parseUgx(text: string): number | undefined {
  const amountText = text.replace(/ugx|u?shs?\.?|\/[=-]/gi, '').trim();
  if (!/^(\d+|\d{1,3}([\s,.]\d{3})+)$/.test(amountText)) return undefined;
  return Number(amountText.replace(/\D/g, ''));
}

/** Formats a size in the decimal units of data bundles: "2.4 MB", "260 MB", "1.2 GB". */
export function formatBytes(sizeBytes: number): string {
  const megabytes = sizeBytes / 1e6;
  if (Math.round(megabytes) >= 1000) return `${Number((megabytes / 1000).toFixed(1))}\u00a0GB`;
  if (megabytes >= 10) return `${Math.round(megabytes)}\u00a0MB`;
  const roundedMegabytes = Number(megabytes.toFixed(1));
  return `${sizeBytes > 0 ? Math.max(0.1, roundedMegabytes) : 0}\u00a0MB`;
}

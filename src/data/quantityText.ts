const BYTES_PER_KILOBYTE = 1024;

/** Returns "1 page" or "12 pages". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "3 KB" or "1.2 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}

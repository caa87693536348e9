const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** `06:12`, or `1:30:00` from one hour on. */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const clockText = `${padNumber(minutes)}:${padNumber(totalSeconds % SECONDS_PER_MINUTE)}`;
  return hours > 0 ? `${hours}:${clockText}` : clockText;
}

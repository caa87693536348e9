function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `4:05`, or `1:04:05` from one hour on. */
export function formatElapsedTime(elapsedSeconds: number): string {
  const totalSeconds = Math.max(Math.floor(elapsedSeconds), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

const MAX_EXCERPT_LENGTH = 120;

/** Returns the start of `text` on one line. Counts code points, so that no emoji is split. */
export function createExcerpt(text: string): string {
  const codePoints = Array.from(text.trim().replace(/\s+/g, ' '));
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

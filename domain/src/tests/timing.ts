import { sumValues } from '../collections';
import { MINUTE_MS } from '../time';
import type { TestSection } from './types';

export function calculateDeadline({
  startedAt,
  durationMin,
  closesAt,
}: {
  startedAt: number;
  durationMin: number;
  closesAt: number;
}): number {
  return Math.min(startedAt + durationMin * MINUTE_MS, closesAt);
}

/** `endIndex` and `endsAt` are exclusive. */
export interface SectionBoundary {
  title: string;
  startIndex: number;
  endIndex: number;
  startsAt: number;
  endsAt: number;
}

/** Divides the attempt's time among `sections` in proportion to their durations. */
export function calculateSectionBoundaries({
  sections,
  startedAt,
  deadline,
}: {
  sections: readonly TestSection[];
  startedAt: number;
  deadline: number;
}): SectionBoundary[] {
  const totalMin = sumValues(sections.map(section => section.durationMin));
  const boundaries: SectionBoundary[] = [];
  let elapsedMin = 0;
  for (const { title, questionCount, durationMin } of sections) {
    const previousBoundary = boundaries.at(-1);
    const startIndex = previousBoundary?.endIndex ?? 0;
    elapsedMin += durationMin;
    boundaries.push({
      title,
      startIndex,
      endIndex: startIndex + questionCount,
      startsAt: previousBoundary?.endsAt ?? startedAt,
      endsAt: startedAt + Math.round((deadline - startedAt) * (elapsedMin / totalMin)),
    });
  }
  return boundaries;
}

/** Returns the last section's index after the deadline, and -1 when `boundaries` is empty. */
export function findActiveSectionIndex(
  boundaries: readonly SectionBoundary[],
  serverTime: number,
): number {
  const index = boundaries.findIndex(boundary => serverTime < boundary.endsAt);
  return index === -1 ? boundaries.length - 1 : index;
}

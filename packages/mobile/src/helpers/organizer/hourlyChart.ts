// The layout of the chart of rides by hour. `rideCounts` is indexed by the hour of the day.

const MIN_BAR_COUNT = 12;
// Closer to an end than this fraction of the axis, a label would overlap the end's own.
const MIN_LABEL_OFFSET = 0.28;

export interface HourRange {
  firstHour: number;
  hourCount: number;
}

/** Spans the hours with rides, and is widened evenly where those are few. */
export function getHourRange(rideCounts: readonly number[]): HourRange {
  const busyHours = rideCounts.flatMap((count, hour) => (count ? [hour] : []));
  const firstBusyHour = Math.min(...busyHours);
  const busyHourCount = Math.max(...busyHours) - firstBusyHour + 1;
  const hourCount = Math.max(busyHourCount, MIN_BAR_COUNT);
  const firstHour = firstBusyHour - Math.floor((hourCount - busyHourCount) / 2);
  return {
    firstHour: Math.min(Math.max(firstHour, 0), rideCounts.length - hourCount),
    hourCount,
  };
}

/** Returns the centre of the hour's bar, from 0 to 1. */
export function getAxisOffset(hour: number, range: HourRange): number {
  return (hour - range.firstHour + 0.5) / range.hourCount;
}

/** Returns `highlightedHour` if its label fits between the outer ones, and otherwise the middle hour. */
export function getInnerLabelHour(
  highlightedHour: number,
  range: HourRange,
): number {
  const offset = getAxisOffset(highlightedHour, range);
  return Math.min(offset, 1 - offset) >= MIN_LABEL_OFFSET
    ? highlightedHour
    : range.firstHour + Math.floor(range.hourCount / 2);
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

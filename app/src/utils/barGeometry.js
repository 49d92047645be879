// Positions are shares of a track's width, from 0 to 1.
import {
  DAY,
  HOUR,
  addDays,
  daysBetween,
  kstDay,
  kstInstant,
  minutesSinceMidnight,
  overlaps,
} from '@aptcal/core';

export const percent = (share) => `${Math.round(share * 10_000) / 100}%`;

/** The style that puts a `{left, width}` on its track. */
export const placed = ({ left, width }) => ({ left: percent(left), width: percent(width) });

/** The style that keeps a view, which is centred on its track, to the middle of `{left, width}`. */
export const centredIn = ({ left, width }) => ({
  marginLeft: percent(left),
  marginRight: percent(1 - left - width),
  maxWidth: percent(width),
});

export const WHOLE_DAY = { first: 0, last: 24 };

/** Where an instant falls among the `hours` of `day`. */
export const hourPosition = (instant, day, hours) =>
  ((instant - kstInstant(day)) / HOUR - hours.first) / (hours.last - hours.first);

export function hourBar({ start, end }, day, hours) {
  const left = hourPosition(start, day, hours);
  return { left, width: hourPosition(end, day, hours) - left };
}

const MARGIN_HOURS = 0.25;

/** Just the hours of a daily window, so that its slots are wide enough to label. */
export const hoursAround = (daily) =>
  daily
    ? {
        first: minutesSinceMidnight(daily.open) / 60 - MARGIN_HOURS,
        last: minutesSinceMidnight(daily.close) / 60 + MARGIN_HOURS,
      }
    : WHOLE_DAY;

/** A day axis is `{from, to, at(day)}`, where `at` gives the start of a day. */
export const evenAxis = ({ from, to }, origin = from, length = daysBetween(from, to) + 1) => ({
  from,
  to,
  at: (day) => daysBetween(origin, day) / length,
});

/** Null when the instant is off the axis. */
export function dayPosition(instant, axis) {
  const day = kstDay(instant);
  if (day < axis.from || day > axis.to) return null;
  const left = axis.at(day);
  return left + ((axis.at(addDays(day, 1)) - left) * (instant - kstInstant(day))) / DAY;
}

function stretch(from, to, axis) {
  const left = axis.at(from < axis.from ? axis.from : from);
  return { left, width: axis.at(addDays(to > axis.to ? axis.to : to, 1)) - left };
}

/**
 * A complex's line: a rail for its whole life, and a bar for each run of days of one stage.
 * A stage that shares a day with another moves down a row.
 */
export function layOutLine({ segments, days }, axis) {
  const bars = [];
  const rowEnds = [];
  for (const segment of segments) {
    if (!overlaps(segment, axis)) continue;
    const { stage, firstDay, lastDay, over } = segment;
    let bar = bars.findLast((other) => other.stage === stage && rowEnds[other.row] === other.to);
    if (!bar || addDays(bar.to, 1) < firstDay) {
      const free = rowEnds.findIndex((end) => end < firstDay);
      bar = {
        stage,
        segment,
        over,
        from: firstDay,
        to: lastDay,
        row: free < 0 ? rowEnds.length : free,
      };
      bars.push(bar);
    }
    if (lastDay > bar.to) bar.to = lastDay;
    bar.over = Math.max(bar.over, over);
    rowEnds[bar.row] = bar.to;
  }
  return {
    rail: stretch(days.from, days.to, axis),
    rows: Math.max(1, rowEnds.length),
    bars: bars.map((bar) => ({ ...bar, ...stretch(bar.from, bar.to, axis) })),
  };
}

/** The widest part of a track that no bar covers. */
export function widestGap(bars) {
  let widest = { left: 0, width: 0 };
  let covered = 0;
  for (const { left, width } of [...bars, { left: 1, width: 0 }].sort((a, b) => a.left - b.left)) {
    if (left - covered > widest.width) widest = { left: covered, width: left - covered };
    covered = Math.max(covered, left + width);
  }
  return widest;
}

/** Moves labels, each `{left, width}` and in order, just far enough apart and onto the track. */
export function spreadApart(labels) {
  // Labels that would touch form a run, which stands where its members want to on average.
  const runs = [];
  for (const { left, width } of labels) {
    let run = { pull: left, size: 1, width };
    for (;;) {
      run.left = Math.max(0, Math.min(run.pull / run.size, 1 - run.width));
      const before = runs.at(-1);
      if (!before || before.left + before.width <= run.left) break;
      runs.pop();
      run = {
        pull: before.pull + run.pull - before.width * run.size,
        size: before.size + run.size,
        width: before.width + run.width,
      };
    }
    runs.push(run);
  }
  const spread = [];
  for (const run of runs) {
    let { left } = run;
    for (const label of labels.slice(spread.length, spread.length + run.size)) {
      spread.push({ ...label, left });
      left += label.width;
    }
  }
  return spread;
}

const LEAST_STEP = 2;

/** How many pixels apart dots of `size` stand in `room`. They overlap if they must, and 0 leaves them out. */
export function stepOfDots(count, size, room) {
  const step = Math.min(size, (room - size) / Math.max(1, count - 1));
  return step >= LEAST_STEP ? step : 0;
}

export const dayMinutes = 24 * 60;
export const noon = dayMinutes / 2;
export const earliestUsualStart = 5 * 60;
export const latestUsualStart = 22 * 60 - 1;
export const longestUsual = 4 * 60;

interface Clock {
  /** Since midnight. */
  minutes: number;
  /** `stated` with AM or PM, and `open` where either could have been left out, as in 6:30. */
  half: 'stated' | 'open' | 'none';
}

const clockPattern =
  /^(?:kl\.? ?|klockan |at )?(\d{1,2})(?:[:.,h]?(\d\d)(?:[:.]\d\d(?:\.0+)?)?)? ?(?:([apfe])\.?(?: ?m\.?)?|h)?$/;

const inFigures = (text: string): string =>
  text
    .toLowerCase()
    .replace(/^(12(:00)? ?)?noon$/, '12pm')
    .replace(/^(12(:00)? ?)?midn(ight|att)$/, '12am');

/** A spreadsheet shows an unformatted 18:00 as 0.75, and takes a typed 18.30 for the number 18.3. */
function fromNumber(text: string): Clock | undefined {
  if (/^\d{1,2}[.,][0-4]$/.test(text)) return readClock(`${text}0`);
  if (!/^0[.,](?!(00|15|30|45)$)\d+$/.test(text)) return undefined;
  const minutes = Math.round(Number(text.replace(',', '.')) * dayMinutes);
  return minutes % 5 === 0 ? { minutes, half: 'none' } : undefined;
}

function readClock(text: string): Clock | undefined {
  const number = fromNumber(text);
  if (number) return number;
  const [, hourText, minuteText = '0', half] = clockPattern.exec(inFigures(text)) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  const minutes = hour * 60 + minute;
  if (!hourText || minute > 59 || minutes > dayMinutes) return undefined;
  if (!half) return { minutes, half: hour > 12 || hourText.startsWith('0') ? 'none' : 'open' };
  const isAfternoon = half === 'p' || half === 'e';
  if (hour > 12) return isAfternoon ? { minutes, half: 'none' } : undefined;
  return { minutes: (minutes % noon) + (isAfternoon ? noon : 0), half: 'stated' };
}

export const rangeDash = / ?(?:[\p{Pd}−→]+|\b(?:to|till|until)\b) ?/iu;

const amOrPm = String.raw`(?: ?[ap]\.?m\b\.?|[ap]\b)`;
const anyClock = String.raw`(?:2[0-4]|[01]?\d)(?:[:.]\d\d)?(?:${amOrPm})?`;
const clearClock = String.raw`\d\d?(?:[:.]\d\d(?:${amOrPm})?|${amOrPm})`;
const dash = rangeDash.source;

/** A time among words. It needs minutes, AM or PM, since "7-9" can be an age. */
export const timeInText = new RegExp(
  String.raw`(?<![\d:]|\d\.)((?:kl\.? ?)?(?:${clearClock}${dash}${anyClock}|(?:${anyClock}${dash})?${clearClock}))(?![.:]?\d| ?min)`,
  'iu',
);

/** "18:00", or a range such as "6:30–7:15 PM". */
export function readTimes(text: string): { start: Clock; end?: Clock } | undefined {
  const parts = text.split(rangeDash);
  if (parts.length > 2) return undefined;
  const [start, end] = parts.map(readClock);
  return start && (end || !parts[1]) ? { start, end } : undefined;
}

/** Each time of "07:00, 12:00 and 18:00". "18:00/19:00" may be a start and an end. */
export function listedTimes(text: string): string[] {
  const pieces = text.split(timeInText);
  const times = pieces.filter((_, at) => at % 2 === 1);
  const between = pieces.filter((_, at) => at % 2 === 0).join('');
  if (!times[1] || !/^([ ,;/&+]|and|och)*$/i.test(between)) return [];
  const [first = 0, second = 0] = times.map((time) => readTimes(time)?.start.minutes);
  const isBarePair = !times[2] && !rangeDash.test(text) && /^[ /]*$/.test(between);
  return isBarePair && second - first <= longestUsual ? [] : times;
}

/** One AM or PM serves both ends of a range, which then lasts under twelve hours. */
function minutesOf(start: Clock, end: Clock): [start: number, end: number] {
  const length = (end.minutes - start.minutes + dayMinutes) % noon;
  if (start.half === 'open' && end.half === 'stated') {
    return [(end.minutes - length + dayMinutes) % dayMinutes, end.minutes];
  }
  const followsStart = start.half !== 'none' && end.half === 'open';
  return [start.minutes, followsStart ? start.minutes + length : end.minutes];
}

/** In minutes since midnight. */
export interface Span {
  start: number;
  end?: number;
  half: Clock['half'];
}

/** A start or a range, with the end from a cell of its own if there is one. */
export function readSpan(time: string, endTime?: string): Span | undefined {
  const times = readTimes(time);
  if (!times) return undefined;
  const endClock = endTime === undefined ? times.end : readClock(endTime);
  const [start, end] = endClock ? minutesOf(times.start, endClock) : [times.start.minutes];
  const { half } = times.start.half === 'open' ? (endClock ?? times.start) : times.start;
  return start < dayMinutes ? { start, end, half } : undefined;
}

const hourUnit = 'h|hrs?|hours?|t|tim|timm[ae]r?';
const withUnits = new RegExp(
  `^(?:pt)?(?:(\\d+(?:\\.\\d+)?) ?(?:${hourUnit})\\.?)? ?(?:(\\d+)(?:\\.0+)? ?(?:m|mins?|minut(?:e[rs]?)?|['′])?\\.?)?$`,
);
const inHours = new RegExp(`\\b(${hourUnit})\\b`, 'i');
// A bare 1 or 2 more likely means hours, which is not for the reader to guess.
const shortestMinutes = 5;

/** In minutes. A bare number is minutes, unless its heading says hours. */
export function readDuration(cell: string, heading = ''): number | undefined {
  const text = cell.toLowerCase().replace(',', '.');
  const unit = /^\d(\.\d+)?$/.test(text) && inHours.test(heading) ? 'h' : '';
  const [, hours = 0, minutes = 0] =
    /^(0?\d):([0-5]\d)(?::00)?$/.exec(text) ?? withUnits.exec(text + unit) ?? [];
  const length = Math.round(Number(hours) * 60) + Number(minutes);
  return length >= shortestMinutes && length < dayMinutes ? length : undefined;
}

export const clockText = (minutes: number): string =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

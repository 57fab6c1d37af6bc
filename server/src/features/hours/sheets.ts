import { dayIn, timeIn } from '@inhopp/contract/dateText';
import type { CoachHours, LateChanges } from '@inhopp/contract/hours';
import { keyBy, sumBy } from 'es-toolkit';
import type { Cell } from 'write-excel-file/node';
import { found } from '../../platform/problem';
import { cell, type Worksheet } from '../../platform/spreadsheet/writeWorkbook';
import type { Report } from './report';
import { wording, type Wording } from './wording';

type Figure = Exclude<keyof CoachHours, 'coachId' | keyof LateChanges>;
type Heading = Exclude<keyof Wording, 'outcomes'>;

const columnsOf = (
  words: Wording,
  widths: Partial<Record<Heading, number>>,
): Worksheet['columns'] =>
  Object.entries(widths).map(([heading, width]) => ({ title: words[heading as Heading], width }));

const lateCells = ({ correctedAt, addedAt }: LateChanges, timezone: string): Cell[] =>
  [correctedAt, addedAt].map((instant) => cell.date(instant && dayIn(instant, timezone)));

/** The hours are not rounded, only shown so, and therefore add up to their total. */
const figureCells = (figure: (name: Figure) => number): Cell[] => [
  cell.number(figure('sessions')),
  cell.number(figure('minutes')),
  cell.number(figure('minutes') / 60, '0.00'),
  cell.duration(figure('minutes')),
  cell.number(figure('steppedIn')),
  cell.number(figure('gaveAway')),
  cell.number(figure('cancelled')),
];

export function summarySheet({ language, scope, gyms, coaches, sessions }: Report): Worksheet {
  const words = wording[language];
  const { timezone } = found(gyms[0]);
  const unsettled = sessions.filter(({ outcome }) => outcome === 'unsettled');
  return {
    name: words.summary,
    columns: columnsOf(words, {
      coach: 26,
      email: 30,
      sessions: 10,
      minutes: 10,
      hours: 10,
      time: 13,
      steppedIn: 13,
      gaveAway: 14,
      cancelled: 11,
      corrected: 12,
      added: 18,
    }),
    rows: [
      ...coaches.map((coach) => [
        cell.text(coach.name),
        cell.text(coach.email),
        ...figureCells((name) => coach[name]),
        ...lateCells(coach, timezone),
      ]),
      [
        { value: words.total, fontWeight: 'bold' },
        null,
        ...figureCells((name) => sumBy(coaches, (coach) => coach[name])),
      ],
      [],
      [cell.text(words.from), cell.date(scope.from)],
      [cell.text(words.to), cell.date(scope.to)],
      [cell.text(words.gyms), cell.text(gyms.map(({ name }) => name).join(', '))],
      [cell.text(words.unsettled), cell.number(unsettled.length)],
      [cell.text(words.exported), cell.date(dayIn(Date.now(), timezone))],
    ],
  };
}

function* sessionRows(report: Report, words: Wording): Generator<Cell[]> {
  const gyms = keyBy(report.gyms, ({ id }) => id);
  const concepts = keyBy(report.concepts, ({ id }) => id);
  const coaches = keyBy(report.coaches, ({ id }) => id);
  for (const session of report.sessions) {
    const { name: gymName, timezone } = found(gyms[session.gymId]);
    const coach = coaches[session.coachId ?? ''];
    yield [
      cell.date(session.date),
      cell.time(timeIn(session.start, timezone)),
      cell.time(timeIn(session.end, timezone)),
      cell.number(session.minutes),
      cell.text(coach?.name),
      cell.text(coach?.email),
      cell.text(gymName),
      cell.text(session.room),
      cell.text(concepts[session.conceptId]?.name),
      cell.text(words.outcomes[session.outcome]),
      cell.text(session.giverIds?.map((id) => coaches[id]?.name).join(', ')),
      ...lateCells(session, timezone),
      cell.text(session.cancelReason),
    ];
  }
}

export function sessionsSheet(report: Report): Worksheet {
  const words = wording[report.language];
  return {
    name: words.sessions,
    columns: columnsOf(words, {
      date: 12,
      start: 7,
      end: 7,
      minutes: 9,
      coach: 24,
      email: 30,
      gym: 18,
      room: 14,
      concept: 16,
      status: 17,
      givenBy: 24,
      corrected: 12,
      added: 18,
      reason: 30,
    }),
    rows: sessionRows(report, words),
  };
}

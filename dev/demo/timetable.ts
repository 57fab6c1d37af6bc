import type { Session } from '@inhopp/contract/sessions';
import { required, type Coach, type DemoChain } from './chain';
import { gymNames, type ConceptName, type GymName } from './content/people';

/** One class of the weekly timetable. Day 0 is today, so the demo looks alike on any weekday. */
interface WeeklyClass {
  gym: GymName;
  concept: ConceptName;
  day: number;
  startTime: string;
  endTime: string;
}

/** The first session of a concept at a gym, so many days from today. */
export type FindSession = (gym: GymName, concept: ConceptName, day: number) => Session;

export const weeksBack = 7;
const weeksAhead = 8;

// A gym's concepts take turns through its times, and start one step earlier each day.
const rotations: Record<GymName, ConceptName[]> = {
  Södermalm: ['Strength', 'HIIT', 'Dance', 'Yoga', 'Spinning'],
  Vasastan: ['Spinning', 'Core', 'Strength', 'HIIT', 'Yoga'],
  Östermalm: ['Yoga', 'Spinning', 'Core', 'Dance', 'Strength'],
};
const classesADay: Record<GymName, number> = { Södermalm: 6, Vasastan: 5, Östermalm: 5 };
const weekdayTimes = '06:30-07:15 12:00-12:30 16:00-16:45 17:00-17:55 18:00-18:45 19:15-20:15';
const weekendTimes = '09:00-09:45 12:00-12:30 16:00-16:45 17:00-17:55 18:00-18:45 19:00-20:00';

const rooms: Record<ConceptName, string> = {
  Spinning: 'Studio 1',
  Yoga: 'Studio 2',
  Dance: 'Studio 2',
  Core: 'Studio 2',
  Strength: 'Big hall',
  HIIT: 'Big hall',
};

/** What the admin leads at her first gym, by day. */
const adminsWeek: ConceptName[][] = [
  ['Spinning', 'Strength'],
  ['Spinning'],
  ['Spinning'],
  [],
  ['Strength'],
  ['Strength'],
];

function classesOn(chain: DemoChain, gym: GymName, day: number): WeeklyClass[] {
  const isWeekend = [0, 6].includes(new Date(chain.day(day)).getUTCDay());
  const times = (isWeekend ? weekendTimes : weekdayTimes).split(' ').slice(0, classesADay[gym]);
  const rotation = rotations[gym];
  return times.map((span, slot) => ({
    gym,
    day,
    concept: required(rotation.at((slot - day) % rotation.length), 'concept'),
    startTime: span.slice(0, 5),
    endTime: span.slice(6),
  }));
}

/** Shares the classes out evenly, and sends nobody to two gyms on one day. */
function staff(chain: DemoChain, classes: WeeklyClass[]): (WeeklyClass & { coach?: Coach })[] {
  const staffed: (WeeklyClass & { coach?: Coach })[] = [];
  const ledBy = (coach: Coach): WeeklyClass[] => staffed.filter((each) => each.coach === coach);

  // Evenings first, so that the admin's classes today are mostly still to come.
  for (const weekly of classes.toReversed()) {
    const { gym, concept, day } = weekly;
    const thatDay = (coach: Coach): WeeklyClass[] => ledBy(coach).filter((led) => led.day === day);
    const isAdmins =
      gym === gymNames[0] &&
      adminsWeek[day]?.includes(concept) &&
      !thatDay(chain.admin).some((led) => led.concept === concept);
    const [leastBusy] = chain.coaches
      .filter((coach) => coach !== chain.admin && thatDay(coach).every((led) => led.gym === gym))
      .filter(({ gyms, concepts }) => gyms.includes(gym) && concepts.includes(concept))
      .sort((one, other) => ledBy(one).length - ledBy(other).length);
    staffed.push({ ...weekly, coach: isAdmins ? chain.admin : leastBusy });
  }
  return staffed;
}

export async function seedTimetable(chain: DemoChain): Promise<FindSession> {
  const week = [0, 1, 2, 3, 4, 5, 6].flatMap((day) =>
    gymNames.flatMap((gym) => classesOn(chain, gym, day)),
  );
  const sessions: Session[] = [];
  for (const { gym, concept, day, coach, ...times } of staff(chain, week).toReversed()) {
    const series = await chain.admin.api<Session[]>('POST /sessions', {
      ...times,
      gymId: chain.idOf(gym),
      conceptId: chain.idOf(concept),
      room: rooms[concept],
      coachId: coach?.id,
      date: chain.day(day - 7 * weeksBack),
      repeatUntil: chain.day(day + 7 * weeksAhead),
    });
    sessions.push(...series);
  }
  // One gym has got further with its planning, which also leaves a copy to undo.
  await chain.admin.api('POST /admin/timetable/copy', {
    gymId: chain.idOf(gymNames[1]),
    weekOf: chain.day(0),
    term: { from: chain.day(7 * (weeksAhead + 1)), to: chain.day(7 * (weeksAhead + 3) - 1) },
  });

  return (gym, concept, day) => {
    const wanted = [chain.idOf(gym), chain.idOf(concept), chain.day(day)].join();
    return required(
      sessions.find(({ gymId, conceptId, date }) => [gymId, conceptId, date].join() === wanted),
      `${concept} at ${gym} on day ${day}`,
    );
  };
}

import { seedChain, type DemoChain, type DemoServer } from './chain';
import { seedEvents } from './events';
import { playPastWeeks } from './pastWeeks';
import { seedPlans } from './plans';
import { playLastDays } from './story';
import { seedTimetable } from './timetable';

/** Fills a server that has nothing else on it, through the calls that the app makes. */
export async function seedDemo(server: DemoServer): Promise<DemoChain> {
  const chain = await seedChain(server);
  const findSession = await seedTimetable(chain);
  await playPastWeeks(server, chain);
  await seedPlans(server, chain);
  await seedEvents(chain);
  await playLastDays(server, chain, findSession);
  return chain;
}

import type { CalendarLink } from '@inhopp/contract/calendar';
import { calendarApi } from '@/api/services/calendar';
import { defineResource } from './loader';

export const calendarLinks = defineResource({
  name: 'calendarLinks',
  load: calendarApi.links,
  stored: false,
});

const without = (links: CalendarLink[], gymId: string | null): CalendarLink[] =>
  links.filter((link) => link.gymId !== gymId);

/** With no gym, the link is for my own sessions. */
export async function makeCalendarLink(gymId: string | null): Promise<void> {
  const link = await calendarApi.makeLink(gymId);
  calendarLinks.patch((links) => [...without(links, gymId), link]);
}

export async function endCalendarLink(gymId: string | null): Promise<void> {
  await calendarApi.endLink(gymId);
  calendarLinks.patch((links) => without(links, gymId));
}

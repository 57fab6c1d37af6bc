import type { CalendarLink } from '@inhopp/contract/calendar';
import { request } from '../client';

export const calendarApi = {
  links: (): Promise<CalendarLink[]> => request('GET /me/calendar-links'),
  makeLink: (gymId: string | null): Promise<CalendarLink> =>
    request('POST /me/calendar-link', { body: { gymId } }),
  endLink: (gymId: string | null): Promise<void> =>
    request('DELETE /me/calendar-link', { query: {}, body: { gymId } }),
};

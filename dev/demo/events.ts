import type { EventInput } from '@inhopp/contract/events';
import type { DemoChain } from './chain';

export async function seedEvents({ admin, idOf, day }: DemoChain): Promise<void> {
  const events: EventInput[] = [
    {
      gymId: idOf('Södermalm'),
      title: 'Coach breakfast',
      date: day(2),
      startTime: '08:00',
      endTime: '09:00',
      place: 'The lounge',
      description:
        'Coffee, cardamom buns and a first look at next term’s timetable.\nBring your wishes for times and concepts.',
    },
    {
      gymId: idOf('Vasastan'),
      title: 'CPR refresher',
      date: day(5),
      startTime: '13:00',
      endTime: '15:00',
      place: 'Big hall',
      description:
        'Every coach needs this once a year. We practise with the defibrillator from reception.',
    },
    {
      gymId: idOf('Södermalm'),
      title: 'Spinning marathon for charity',
      date: day(11),
      startTime: '12:45',
      endTime: '14:45',
      place: 'Studio 1',
      description: 'Four coaches, half an hour each. Tell Maja if you want a leg.',
    },
    {
      gymId: idOf('Östermalm'),
      title: 'Open house',
      date: day(18),
      startTime: '09:00',
      endDate: day(19),
      endTime: '18:00',
      place: 'The whole gym',
      description: 'All classes are free for members’ friends, so expect beginners.',
    },
  ];
  for (const event of events) await admin.api('POST /events', event);
}

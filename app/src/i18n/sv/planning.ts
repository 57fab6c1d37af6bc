import type { planning as english } from '../en/planning';

export const planning: typeof english = {
  add: 'Nytt pass',
  addOn: 'Nytt pass {{day}}',
  import: 'Import',
  backToToday: 'Tillbaka till idag',
  show: 'Visa',
  swaps: 'Vikarie',
  swap: 'Vikarie söks',
  earlierDays: 'Tidigare i veckan',
  freeDay: 'Inga pass',
  none: {
    all: 'Inget planerat den här veckan',
    unstaffed: 'Alla veckans pass har en instruktör',
    swap_requested: 'Ingen söker vikarie den här veckan',
  },
  showAll: 'Visa hela veckan',
  emptyForAdmin:
    'Lägg till ett pass och upprepa det varje vecka, importera hela terminen från ett kalkylark eller kopiera en tidigare vecka.',
  emptyForCoach: 'Passen syns här så fort en admin lägger in dem.',
  noGym: 'Du tillhör inget gym',
  noGymHint: 'Be en admin att lägga till dig.',
  tools: {
    title: 'Planeringsverktyg',
    Attention: 'Kommande luckor och vem som kan hoppa in',
    CopyWeek: 'Nästa termin från en vecka i den här',
    ExportTimetable: 'Valfri period, att ändra och importera igen',
    UndoTimetable: 'Se först vad som har hänt sedan dess',
    ImportTimetable: 'En hel termin från ett kalkylark',
    CloseDays: 'Håll stängt över en helg, eller öppna igen',
  },
};

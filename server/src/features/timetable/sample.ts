import type { Language } from '@inhopp/contract/choices';

// Each has the separator that Excel expects in that language.
const samples: Record<Language, string[]> = {
  en: [
    'Day,Start,End,Concept,Room,Coach,Gym',
    'Monday,06:30,07:15,Spinning,Cycle studio,Åsa Lindqvist,',
    'Monday,18:00,19:00,Yoga,Studio 1,omar@example.com,',
    'Wednesday,12:00,12:45,Strength,Studio 2,,',
    'Saturday,10:00,10:55,Spinning,Cycle studio,Åsa Lindqvist,',
  ],
  sv: [
    'Dag;Start;Slut;Koncept;Sal;Instruktör;Gym',
    'Måndag;06:30;07:15;Spinning;Cykelsalen;Åsa Lindqvist;',
    'Måndag;18:00;19:00;Yoga;Sal 1;omar@example.com;',
    'Onsdag;12:00;12:45;Styrka;Sal 2;;',
    'Lördag;10:00;10:55;Spinning;Cykelsalen;Åsa Lindqvist;',
  ],
};

/** The byte-order mark makes Excel read it as UTF-8. */
export const sampleFile = (language: Language): Buffer =>
  Buffer.from(`\uFEFF${samples[language].join('\r\n')}\r\n`);

import type { frame as english } from '../en/frame';

export const frame: typeof english = {
  timedOut: 'Inhopp svarade inte i tid. Försök igen',
  noAnswer: 'Anslutningen bröts. Inhopp kollar om det gick igenom så fort den är tillbaka',
  notSaved: 'Det gick inte igenom. Försök igen',
  savedAfterAll: 'Din senaste ändring gick igenom ändå',
  formerCoach: 'Tidigare instruktör',
  unknownConcept: 'Pass',
  admin: 'Admin',
  accountHint: 'Namn, språk, lösenord',
  tabWithUnread_one: '{{title}}, {{count}} oläst',
  tabWithUnread_other: '{{title}}, {{count}} olästa',
  notStored: 'Det här är inte sparat på enheten. Det visas så fort du är ansluten.',
  gone: {
    title: 'Det här finns inte längre',
    text: 'Det kan ha tagits bort eller höra till ett annat gym än ditt.',
  },
  leave: {
    title: 'Lämna utan att spara?',
    text: 'Det du har ändrat är inte sparat.',
    discard: 'Lämna',
    stay: 'Fortsätt redigera',
  },
  crash: {
    title: 'Något gick fel',
    text: 'Inget som du har sparat har försvunnit.',
    restart: 'Börja om',
  },
  unread_one: '{{count}} oläst',
  unread_other: '{{count}} olästa',
};

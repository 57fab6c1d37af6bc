import type { frame as english } from '../en/frame';

export const frame: typeof english = {
  timedOut: 'Inhopp svarade inte i tid. Försök igen',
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
    title: 'Slänga ändringarna?',
    text: 'Det du har ändrat är inte sparat.',
    discard: 'Släng',
    stay: 'Fortsätt redigera',
  },
  crash: {
    title: 'Något gick fel',
    text: 'Inget som du har sparat har försvunnit.',
    restart: 'Börja om',
  },
};

import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  step: 'Steg {{number}} av {{total}}',
  gym: { title: 'Välkommen! Skapa ditt gym', text: 'Det tar ungefär en minut.' },
  concepts: {
    title: 'Vilka pass kör ni?',
    text: 'Varje koncept får en egen färg och chattkanal. Du kan lägga till fler senare.',
  },
  admin: { title: 'Skapa ditt konto', text: 'Du blir gymmets första admin.' },
  gymName: 'Gymmets namn',
  chainName: 'Kedjans namn',
  chainHint: 'Om ni har flera gym. De andra lägger du till efteråt.',
  timezoneHint: 'Alla ser schemat i gymmets tid.',
  usualConcepts: 'Spinning, Yoga, Styrka, HIIT, Dans, Core, Box, Cirkelträning, Löpning',
  ownConcept: 'Lägg till ett eget',
  yourName: 'Ditt namn',
  finish: 'Skapa gymmet',
  linkSpent: 'Länken är redan använd eller har gått ut',
  linkMissing: 'Du behöver en startlänk',
  alreadySetUp: 'Om ditt gym redan är skapat är det bara att logga in.',
  newLink: 'För att skapa ett nytt kör du det här på servern och öppnar länken som visas:',
  installedCommand: 'Med det installerade paketet: {{command}}',
  next: 'Kom igång med gymmet',
  nextHint: 'Några steg, sedan har varje pass en instruktör.',
  steps: {
    concepts: { title: 'Lägg till era koncept', text: 'De typer av pass som ni kör' },
    coaches: { title: 'Bjud in instruktörerna', text: 'Alla får ett tillfälligt lösenord' },
    sessions: { title: 'Lägg till första passet', text: 'En gång eller varje vecka' },
    timetable: { title: 'Eller importera schemat', text: 'Från en Excel- eller CSV-fil' },
    ownConcepts: { title: 'Leder du också pass?', text: 'Välj dina egna koncept' },
  },
};

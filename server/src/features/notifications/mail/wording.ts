import type { Language } from '@inhopp/contract/choices';

const en = {
  subjectOfMany: (first: string): string => `${first} (and other news)`,
  headingOfMany: 'News from your gym',
  intro: 'This is waiting for you in Inhopp.',
  more: (count: number): string => `And ${count} more`,
  why: 'You get this email because you had not seen this in the app. You can turn these emails off, or turn on notifications on your phone.',
  settings: 'Notification settings',
  test: {
    title: 'A test from Inhopp',
    body: 'It works. This is how requests and changes will reach you.',
  },
};

const sv: typeof en = {
  subjectOfMany: (first) => `${first} (med mera)`,
  headingOfMany: 'Nytt från ditt gym',
  intro: 'Det här väntar på dig i Inhopp.',
  more: (count) => `Och ${count} till`,
  why: 'Du får mejlet eftersom du inte hade sett det här i appen. Du kan stänga av mejlen, eller slå på notiser i mobilen.',
  settings: 'Notisinställningar',
  test: {
    title: 'Ett test från Inhopp',
    body: 'Det fungerar. Så här når förfrågningar och ändringar dig.',
  },
};

export const wording: Record<Language, typeof en> = { en, sv };

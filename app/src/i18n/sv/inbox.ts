import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  new: 'Ny',
  markAllRead: 'Markera alla som lästa',
  showOlder: 'Visa äldre',
  dismiss: 'Dölj',
  sessions_one: '{{count}} pass',
  sessions_other: '{{count}} pass',
  before: 'Tidigare {{before}}',
  unlisted_one: '{{count}} pass kan inte längre visas här.',
  unlisted_other: '{{count}} pass kan inte längre visas här.',
  groups: {
    yours: 'Nya för dig',
    restored: 'Blir av ändå',
    notYours: 'Inte längre dina',
    cancelled: 'Blir inte av',
    moved: 'Flyttade eller ändrade',
    expired: 'Blev utan vikarie',
    uncovered: 'Behöver bemannas',
    withoutPlan: 'Utan passupplägg',
    asked: 'Kan du hoppa in?',
  },
  empty: {
    title: 'Inga notiser än',
    text: 'Här får du veta när du har fått ett pass eller när en kollega söker vikarie.',
  },
  settings: {
    heading: 'Skicka notiser om',
    footnote:
      'Valen gäller på alla dina enheter. Det du stänger av kan du fortfarande läsa under Notiser och i chatten.',
  },
  topics: {
    // Soft hyphens, since these are wider than their row on a small phone.
    chat: 'Chatt\u00admeddelanden',
    swaps: 'Vikarie\u00adförfrågningar',
    assigned: 'Tilldelade pass',
    account: 'Ditt konto',
  },
  details: {
    chat: 'Nya meddelanden i dina kanaler',
    swaps: 'Ett pass behöver vikarie, eller någon tar ditt',
    assigned: 'Du får ett pass, eller ett av dina ändras eller ställs in',
  },
  ask: {
    title: 'Få veta när du behövs',
    text: 'Få en notis när en kollega söker vikarie, ditt pass ändras eller någon skriver i chatten. Du väljer själv vilka.',
    allow: 'Slå på notiser',
    later: 'Inte nu',
  },
  denied: {
    title: 'Notiser är blockerade',
    phone: 'Du får inga notiser när appen är stängd. Tillåt dem i mobilens inställningar.',
    browser:
      'Du ser dem bara när du har Inhopp framme. Tillåt dem i webbplatsens inställningar bredvid adressfältet, eller i mobilens inställningar om Inhopp ligger på hemskärmen.',
    openSettings: 'Öppna inställningar',
  },
};

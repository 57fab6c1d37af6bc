import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  which: 'Pass som visas',
  make: 'Skapa länk',
  link: 'Kalenderlänk',
  copy: 'Kopiera länken',
  how: 'Så lägger du till den',
  pace: 'Kalendrar uppdateras i sin egen takt, vissa bara en gång om dygnet. Det senaste finns alltid i Inhopp.',
  mine: {
    title: 'Dina pass, bredvid resten av dagen',
    text: 'Med en hemlig länk syns de i din kalender hos Apple, Google eller Outlook. Ett pass som ställs in eller lämnas bort försvinner därifrån.',
    secret: 'Behåll den för dig själv: den som har länken ser när och var du leder pass.',
  },
  gym: {
    option: 'Alla pass på {{gym}}',
    title: 'Låt receptionen se vem som leder',
    text: 'En hemlig länk visar gymmets pass i valfri kalender, med instruktörens förnamn. Den fungerar så länge du är admin där.',
    secret: 'Den som har länken ser gymmets pass och instruktörernas förnamn.',
  },
  apple: {
    name: 'Apple',
    open: 'Öppna Kalender',
    noApp: 'Ingen kalender öppnades. Kopiera länken och lägg till den där.',
    steps: {
      first: 'Tryck på *Öppna Kalender* nedan, på en iPhone, iPad eller Mac',
      second: 'Välj *Prenumerera* och bekräfta',
    },
  },
  google: {
    name: 'Google',
    steps: {
      first: 'Kopiera länken och öppna *Google Kalender* på en dator',
      second: 'Välj *+* och *Från webbadress* vid Andra kalendrar',
      third: 'Klistra in länken. Slå på *Synkronisera* för den nya kalendern i mobilen',
    },
  },
  outlook: {
    name: 'Outlook',
    steps: {
      first: 'Kopiera länken och öppna kalendern i *Outlook på webben*',
      second: 'Välj *Lägg till kalender* och *Prenumerera från webben*',
      third: 'Klistra in länken och välj *Importera*',
    },
  },
  end: {
    action: 'Stäng av länken',
    title: 'Stänga av länken?',
    text: 'Kalendrar som använder den får inga fler ändringar, så ta bort den där också. Du kan sedan skapa en ny länk.',
    done: 'Länken är avstängd',
  },
};

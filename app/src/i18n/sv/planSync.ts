import type { planSync as english } from '../en/planSync';

export const planSync: typeof english = {
  later: 'ändringar synkas senare',
  conflict:
    'Passupplägget ändrades även på en annan enhet. Båda versionerna finns i Mina passupplägg.',
  notAttached: 'Passupplägget är sparat men kunde inte läggas på passet',
  chosenSince: 'Passet har fått ett annat passupplägg eller koncept sedan dess.',
  staysPrivate: 'Passupplägget gjordes privat på en annan enhet och delas därför inte.',
  deviceFull: 'Det finns inget utrymme kvar på enheten. Frigör plats och försök igen.',
  attached: 'Passupplägget ligger nu på passet',
  kept_one: '1 senare vecka behåller sitt eget upplägg.',
  kept_other: '{{count}} senare veckor behåller sina egna upplägg.',
};

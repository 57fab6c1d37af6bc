import type { manage as english } from '../en/manage';

export const manage: typeof english = {
  assignCoach: 'Välj instruktör',
  changeCoach: 'Byt instruktör',
  chooseCoach: 'Välj en instruktör',
  assign: 'Sätt in {{name}}',
  assigned_zero: '{{name}} fick inga fler pass',
  assigned_one: '{{name}} leder nu passet',
  assigned_other: '{{name}} leder nu {{count}} pass till',
  told: '{{name}} får en notis.',
  bothTold: '{{name}} och {{other}} får en notis.',
  replacesAll:
    'Ersätter alla som leder passen nu, även vikarier. Varje instruktör får en enda notis.',
  swapEnds: 'Vikarieförfrågan avslutas.',

  takeOff: 'Ta bort instruktör',
  takeOffQuestion: 'Har {{name}} fått förhinder?',
  takeOffNamed: 'Ta bort {{name}}',
  takeOffEffect: {
    one: 'Passet ligger kvar, märkt ”Instruktör saknas”.',
    following:
      'Detta och alla följande pass märks ”Instruktör saknas”, vem som än leder dem nu. De som kan ta dem blir tillfrågade.',
  },
  asked_one: '{{count}} instruktör får frågan om att hoppa in',
  asked_other: '{{count}} instruktörer får frågan om att hoppa in',
  nobody: 'Ingen kollega kan hoppa in',
  nobodyHint: 'Du kan ändå sätta in vem som helst på gymmet, eller ställa in passet.',
  takenOff_one: 'Passet saknar nu instruktör',
  takenOff_other: '{{count}} pass saknar nu instruktör',

  cancel: 'Ställ in passet',
  cancelQuestion: 'Ställa in passet?',
  cancelEffect: {
    one: 'Det ligger kvar i schemat, märkt som inställt.',
    following:
      'Resten av serien ställs in. Varje instruktör får en enda notis, och öppna vikarieförfrågningar dras tillbaka.',
  },
  cancelCounted_one: 'Ställ in {{count}} pass',
  cancelCounted_other: 'Ställ in {{count}} pass',
  cancelSeveral: 'Ställ in passen',
  keep: 'Gå tillbaka',
  cancelled_zero: 'Det fanns inget att ställa in',
  cancelled_one: 'Passet är inställt',
  cancelled_other: '{{count}} pass är inställda',

  restorable:
    'Ett inställt pass kan återställas fram till start, men kommer då tillbaka utan instruktör.',
  restore: 'Återställ passet',
  restored: 'Passet är återställt och saknar instruktör',
};

import type { coachFit as english } from '../en/coachFit';

export const coachFit: typeof english = {
  search: 'Sök på namn',
  showMore: 'Visa fler instruktörer',
  nobodyElse: 'Gymmet har ingen annan instruktör än. Bjud in en under Instruktörer.',
  free_one: 'Tillgänglig',
  free_other: 'Kan alla {{count}}',
  onAll: {
    busy: 'Leder {{what}}',
    unqualified: 'Saknar behörighet i {{what}}',
    away: 'Borta',
    usuallyBusy: 'Brukar inte kunna',
    takenOff: 'Har förhinder',
    tight: 'Ont om tid mellan gymmen',
  },
  onSome: {
    busy: 'Upptagen {{number}} av {{total}}',
    away: 'Borta {{number}} av {{total}}',
    usuallyBusy: 'Brukar inte kunna {{number}} av {{total}}',
    takenOff: 'Förhinder {{number}} av {{total}}',
    tight: 'Ont om tid mellan gymmen {{number}} av {{total}}',
  },
  sentence: {
    busy: '{{name}} leder {{what}} ({{dates}}).',
    unqualified: '{{name}} saknar behörighet i {{what}}.',
    away: '{{name}} är borta {{dates}}.',
    usuallyBusy: '{{name}} brukar inte kunna den tiden ({{dates}}).',
    takenOff: '{{name}} har tackat nej till eller tagits bort från passet {{dates}}.',
    tight: '{{name}} har mindre än {{what}} på sig mellan två gym {{dates}}.',
  },
  elsewhere: '{{time}} på ett annat gym',
  otherSessions: 'andra pass',
  andMore: '{{named}} och {{more}} till',
  clashOn: 'Instruktören har ett annat pass {{dates}}.',
  leaveUnstaffed_one: 'Spara det passet utan instruktör',
  leaveUnstaffed_other: 'Spara de passen utan instruktör',
};

import type { coachFit as english } from '../en/coachFit';

export const coachFit: typeof english = {
  search: 'Sök på namn',
  showMore: 'Visa fler instruktörer',
  nobodyElse: 'Gymmet har ingen annan instruktör än. Bjud in en under Mer, Instruktörer.',
  free_one: 'Ledig',
  free_other: 'Kan alla {{count}}',
  onAll: {
    busy: 'Leder {{what}}',
    unqualified: 'Saknar {{what}}',
    away: 'Borta',
    tight: 'Tajt mellan gym',
  },
  onSome: {
    busy: 'Upptagen på {{number}}',
    away: 'Borta på {{number}}',
    tight: 'Tajt på {{number}}',
  },
  sentence: {
    busy: '{{name}} leder {{what}} ({{dates}}).',
    unqualified: '{{name}} har inte konceptet {{what}}.',
    away: '{{name}} är borta {{dates}}.',
    tight: '{{name}} har mindre än {{what}} mellan två gym {{dates}}.',
  },
  elsewhere: '{{time}} på ett annat gym',
  otherSessions: 'andra pass',
  andMore: '{{named}} och {{more}} till',
  clashOn: 'Instruktören har ett annat pass {{dates}}.',
  leaveUnstaffed_one: 'Spara det obemannat',
  leaveUnstaffed_other: 'Spara dem obemannade',
};

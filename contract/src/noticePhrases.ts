import type { Language } from './choices';
import type { NoticeKind, Push } from './notifications';

export type AccountKind =
  | 'concepts_lost'
  | 'coach_lost_concepts'
  | 'away_entered'
  | 'away_ended'
  | 'coach_away'
  | 'coach_back'
  | 'two_step_off'
  | 'backup_failed';
type SessionKind = Exclude<NoticeKind, AccountKind>;
export type Forms = [one: string, many: string];

export interface Phrases {
  language: Language;
  formerCoach: string;
  photo: string;
  firstSession: string;
  movedSession: string;
  withoutSession: Record<AccountKind, Pick<Push, 'title' | 'body'>>;
  /** `took` is an `assigned` by oneself, and `traded` one by a colleague who accepts a trade. */
  titles: Record<SessionKind | 'took' | 'traded', Forms>;
  /** For a notice with several kinds of news. A kind that is left out has its title. */
  parts: Partial<Record<NoticeKind, Forms>>;
}

const en: Phrases = {
  language: 'en',
  formerCoach: 'Former coach',
  photo: 'Image',
  firstSession: 'First: {session}',
  movedSession: '{session} (was {before})',
  withoutSession: {
    backup_failed: { title: 'The backup failed', body: 'Open Server status to see what to do.' },
    concepts_lost: {
      title: '{actor} removed {concept} from your concepts',
      body: 'This applies at all your gyms. The sessions that you already have stay yours.',
    },
    coach_lost_concepts: {
      title: '{coach} no longer has {concept}',
      body: '{actor} made the change, which applies at your gym too.',
    },
    away_entered: {
      title: 'You are marked as away {days}',
      body: 'An admin entered it, and asks for cover at their gyms. Any other gym of yours is told.',
    },
    away_ended: {
      title: 'You are no longer marked as away {days}',
      body: 'An admin ended it. Sessions that colleagues have taken stay theirs.',
    },
    coach_away: {
      title: '{coach} is away {days}',
      body: 'Another gym entered it. See if sessions at yours need cover.',
    },
    coach_back: {
      title: '{coach} is no longer away {days}',
      body: '{actor} ended it. See if requests for cover are still open at your gym.',
    },
    two_step_off: {
      title: 'Two-step verification is off',
      body: 'An admin turned it off for you. You can turn it on again under Account.',
    },
  },
  titles: {
    took: ['You are the coach', 'You are the coach of {count} sessions'],
    assigned: ['{actor} assigned you a session', '{actor} assigned you {count} sessions'],
    unassigned: ['{actor} took you off a session', '{actor} took you off {count} sessions'],
    moved: ['{actor} changed your session', '{actor} changed {count} of your sessions'],
    moved_without_plan: [
      '{actor} changed your session. It needs a new plan',
      '{actor} changed {count} of your sessions. They need new plans',
    ],
    cancelled: ['Your session is cancelled', '{count} of your sessions are cancelled'],
    restored: ['Your session is on again', '{count} of your sessions are on again'],
    restored_without_you: [
      'A cancelled session is on again, without you',
      '{count} cancelled sessions are on again, without you',
    ],
    removed: ['{actor} deleted your session', '{actor} deleted {count} of your sessions'],
    excused: ['You no longer need a swap', 'You no longer need a swap for {count} sessions'],
    swap_withdrawn: [
      '{actor} withdrew your request. The session stays yours',
      '{actor} withdrew {count} of your requests. The sessions stay yours',
    ],
    take_undone: [
      '{actor} cannot step in after all. The session is still yours',
      '{actor} cannot step in after all. {count} sessions are still yours',
    ],
    plan_removed: [
      'Your session no longer has a plan',
      '{count} of your sessions no longer have a plan',
    ],
    request_moved: [
      'A session you were asked to take has moved',
      '{count} sessions you were asked to take have moved',
    ],
    swap_taken: ['{actor} steps in for you', '{actor} steps in for {count} of your sessions'],
    trade_offered: ['{actor} offers you a trade', '{actor} offers you {count} trades'],
    traded: ['{actor} accepted your trade', '{actor} accepted {count} of your trades'],
    traded_away: [
      '{actor} leads your session in return',
      '{actor} leads {count} of your sessions in return',
    ],
    given_back: ['A session is not yours after all', '{count} sessions are not yours after all'],
    trade_ended: ['The trade is off', '{count} trades are off'],
    all_declined: [
      'Nobody can step in for you. The admins are alerted',
      'Nobody can take {count} of your sessions. The admins are alerted',
    ],
    swap_opened: [
      'Your request is now open to everyone',
      '{count} of your requests are now open to everyone',
    ],
    tagged: ['{actor} asks for a swap', '{actor} asks for {count} swaps'],
    coach_needed: ['A session needs a coach', '{count} sessions need a coach'],
    swap_reminder: ['A swap is still open', '{count} swaps are still open'],
    uncovered: ['A session is not covered', '{count} sessions are not covered'],
    swap_expired: ['Nobody took the swap', '{count} swaps were not taken'],
    coach_left: ['{actor} leaves a session unstaffed', '{actor} leaves {count} sessions unstaffed'],
  },
  parts: {
    assigned: ['1 is new', '{count} are new'],
    restored: ['1 is on again', '{count} are on again'],
    unassigned: ['1 is no longer yours', '{count} are no longer yours'],
    cancelled: ['1 is cancelled', '{count} are cancelled'],
    removed: ['1 is deleted', '{count} are deleted'],
    moved: ['1 is moved or changed', '{count} are moved or changed'],
    moved_without_plan: ['1 needs a new plan', '{count} need new plans'],
    swap_taken: ['1 has a substitute', '{count} have a substitute'],
    traded_away: [
      'It replaces the session that you traded',
      'They replace the {count} that you traded',
    ],
    given_back: ['The trade is undone', '{count} trades are undone'],
    tagged: ['A colleague asks for a swap', 'Colleagues ask for {count} swaps'],
    coach_left: ['A session lost its coach', '{count} sessions lost their coach'],
  },
};

const sv: Phrases = {
  language: 'sv',
  formerCoach: 'Tidigare instruktör',
  photo: 'Bild',
  firstSession: 'Det första: {session}',
  movedSession: '{session} (tidigare {before})',
  withoutSession: {
    backup_failed: {
      title: 'Säkerhetskopieringen misslyckades',
      body: 'Öppna Serverstatus för att se vad du kan göra.',
    },
    concepts_lost: {
      title: '{actor} tog bort din behörighet i {concept}',
      body: 'Det gäller på alla dina gym. Pass som du redan har är fortfarande dina.',
    },
    coach_lost_concepts: {
      title: '{coach} har inte längre behörighet i {concept}',
      body: '{actor} gjorde ändringen, som gäller även på ditt gym.',
    },
    away_entered: {
      title: 'Du står som borta {days}',
      body: 'En admin lade in frånvaron och söker vikarier på sina gym. Har du fler gym får de besked.',
    },
    away_ended: {
      title: 'Du står inte längre som borta {days}',
      body: 'En admin avslutade frånvaron. Kollegorna behåller de pass de redan har tagit.',
    },
    coach_away: {
      title: '{coach} är borta {days}',
      body: 'Ett annat gym lade in frånvaron. Se om pass hos dig behöver vikarie.',
    },
    coach_back: {
      title: '{coach} är inte längre borta {days}',
      body: '{actor} avslutade frånvaron. Se om vikarieförfrågningar ligger kvar på ditt gym.',
    },
    two_step_off: {
      title: 'Tvåstegsverifieringen är avstängd',
      body: 'En admin stängde av den åt dig. Du kan slå på den igen under Konto.',
    },
  },
  titles: {
    took: ['Passet är ditt', '{count} pass är dina'],
    assigned: ['{actor} gav dig ett pass', '{actor} gav dig {count} pass'],
    unassigned: ['{actor} tog bort dig från ett pass', '{actor} tog bort dig från {count} pass'],
    moved: ['{actor} ändrade ditt pass', '{actor} ändrade {count} av dina pass'],
    moved_without_plan: [
      '{actor} ändrade ditt pass. Det behöver ett nytt upplägg',
      '{actor} ändrade {count} av dina pass. De behöver nya upplägg',
    ],
    cancelled: ['Ditt pass är inställt', '{count} av dina pass är inställda'],
    restored: ['Ditt pass blir av ändå', '{count} av dina pass blir av ändå'],
    restored_without_you: [
      'Ett inställt pass blir av, men utan dig',
      '{count} inställda pass blir av, men utan dig',
    ],
    removed: ['{actor} raderade ditt pass', '{actor} raderade {count} av dina pass'],
    excused: [
      'Du behöver inte längre någon vikarie',
      'Du behöver inte längre vikarie till {count} pass',
    ],
    swap_withdrawn: [
      '{actor} drog tillbaka din förfrågan. Passet är fortfarande ditt',
      '{actor} drog tillbaka {count} av dina förfrågningar. Passen är fortfarande dina',
    ],
    take_undone: [
      '{actor} kan inte hoppa in ändå. Passet är fortfarande ditt',
      '{actor} kan inte hoppa in ändå. {count} pass är fortfarande dina',
    ],
    plan_removed: ['Ditt pass saknar nu passupplägg', '{count} av dina pass saknar nu passupplägg'],
    request_moved: [
      'Ett pass du tillfrågats om har flyttats',
      '{count} pass du tillfrågats om har flyttats',
    ],
    swap_taken: ['{actor} hoppar in för dig', '{actor} hoppar in på {count} av dina pass'],
    trade_offered: ['{actor} vill byta pass med dig', '{actor} vill byta {count} pass med dig'],
    traded: ['{actor} tackade ja till bytet', '{actor} tackade ja till {count} byten'],
    traded_away: [
      '{actor} leder ditt pass i utbyte',
      '{actor} leder {count} av dina pass i utbyte',
    ],
    given_back: ['Ett pass blir inte ditt ändå', '{count} pass blir inte dina ändå'],
    trade_ended: ['Bytet blir inte av', '{count} byten blir inte av'],
    all_declined: [
      'Ingen kan hoppa in för dig. Gymmets admin har fått besked',
      'Ingen kan ta {count} av dina pass. Gymmets admin har fått besked',
    ],
    swap_opened: [
      'Din förfrågan är nu öppen för alla',
      '{count} av dina förfrågningar är nu öppna för alla',
    ],
    tagged: ['{actor} söker vikarie', '{actor} söker vikarie till {count} pass'],
    coach_needed: ['Ett pass saknar instruktör', '{count} pass saknar instruktör'],
    swap_reminder: ['Vikarie söks fortfarande', 'Vikarie söks fortfarande till {count} pass'],
    uncovered: ['Ett pass behöver bemannas', '{count} pass behöver bemannas'],
    swap_expired: ['Ingen vikarie tog passet', '{count} pass blev utan vikarie'],
    coach_left: [
      '{actor} lämnar ett pass utan instruktör',
      '{actor} lämnar {count} pass utan instruktör',
    ],
  },
  parts: {
    assigned: ['1 är nytt', '{count} är nya'],
    restored: ['1 blir av ändå', '{count} blir av ändå'],
    unassigned: ['1 är inte längre ditt', '{count} är inte längre dina'],
    cancelled: ['1 är inställt', '{count} är inställda'],
    removed: ['1 är raderat', '{count} är raderade'],
    moved: ['1 är flyttat eller ändrat', '{count} är flyttade eller ändrade'],
    moved_without_plan: ['1 behöver ett nytt upplägg', '{count} behöver nya upplägg'],
    swap_taken: ['1 har fått vikarie', '{count} har fått vikarie'],
    traded_away: [
      'Det ersätter passet som du bytte bort',
      'De ersätter de {count} som du bytte bort',
    ],
    given_back: ['Bytet är ångrat', '{count} byten är ångrade'],
    tagged: ['En kollega söker vikarie', 'Kollegor söker vikarie till {count} pass'],
    coach_left: ['Ett pass blev utan instruktör', '{count} pass blev utan instruktör'],
  },
};

export const phrasesIn: Record<Language, Phrases> = { en, sv };

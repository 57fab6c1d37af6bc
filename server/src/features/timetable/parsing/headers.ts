import type { ColumnRole } from '@inhopp/contract/timetableReading';
import { nameKey } from '../../../platform/spreadsheet/nameKey';

type Vocabulary = [ColumnRole, RegExp][];

const sure: Vocabulary = [
  ['date', /^((.*start|class|session|pass)?(date|datum)|dates)$/],
  ['weekday', /^((week)?days?|dayof(the)?week|(vecko)?dag(ar)?)$/],
  ['week', /^(week(no|number)?|vecka|vecko(nr|nummer)|v)$/],
  ['start', /^((start|begin)(s|ar)?(at|(date)?time.*|tid)?|timestart|from|från(kl)?|börjar)$/],
  ['end', /^((end|finish|stop|slut)(e?s|ar)?(at|(date)?time.*|tid)?|timeend|to|until|till(kl)?)$/],
  ['endDate', /(enddate|slutdatum)$/],
  [
    'duration',
    /^((duration|length|(pass)?längd|varaktighet)(in?)?(min.*|hours|tim.*)?|min(s|ute[rs])?)$/,
  ],
  [
    'concept',
    /^([ck]oncept|class|activity|aktivitet|(tränings|grupp)?pass|klass|workout)(name|s?namn|title)?$/,
  ],
  ['room', /^(room(name)?|sal|lokal|rum|hall)$/],
  [
    'coach',
    /^(coach(es)?|instr|instructors?|instrukt[öo]r(er)?|trainer|tränare|teacher|leader|ledare)(name|s?namn)?$/,
  ],
  ['gym', /^(gym|club|klubb|anläggning|cent(er|re)|branch|site)(name|namn)?$/],
];

/** These mean different things in different files, so they count only if the content is unclear. */
const likely: Vocabulary = [
  ['start', /^((class)?times?|tid(er|punkt)?|kl(ockan|ockslag)?|when|när)$/],
  ['duration', /^(time|tid|hours|timmar)$/],
  [
    'concept',
    /^(session|event|course|kurs|(grupp)?träning(sform)?|what|vad|program(me)?|subject|title|titel)(name)?$/,
  ],
  ['concept', /^(name|namn)$/],
  ['concept', /^((class|session|pass)?type?|format)$/],
  ['coach', /^(who|vem|staff|personal|ansvarig|(led|taught)by|ledsav)$/],
  ['room', /^studio$/],
  ['room', /^(location|plats|place|venue|area|facility|where|var)$/],
  ['gym', /^(location|plats|venue|facility|ort)$/],
];

const partOfCoach = /(e?mail|epost|mejl)(add?ress)?$|(first|last|sur)name$|^(för|efter)namn$/;
const ignored =
  /^(id$|nr$|notes?|comments?|description|kommentar|anteckning|beskrivning|max|capacity|spots|booked|platser|bokade|antal|price|pris|level|nivå|status|substitute|vikarie|reserv|reception|opening|öppettid|(last|senast)?(created|updated|modified|skapad|uppdaterad|ändrad)|export|generated|printed|utskriv)/;
const blank = /^((col(umn)?|kolumn|field|fält|unnamed)?\d*|[a-z]\d*)$/;
// "Instructor 1" is an instructor.
const numbered = /(?<=\p{L}{3})[ _#]*\d$/u;

/** "Längd (min)" is read as "längd", and "Sal/Studio" as either. */
const wordsOf = (heading: string): string[] =>
  heading
    .replace(/[([].*/, '')
    .split('/')
    .map(nameKey);

const says = (heading: string, pattern: RegExp): boolean =>
  wordsOf(heading).some((word) => pattern.test(word));

const testsOf = (vocabulary: Vocabulary): [ColumnRole, (heading: string) => boolean][] =>
  vocabulary.map(([role, pattern]) => [
    role,
    (heading) => says(heading.replace(numbered, ''), pattern),
  ]);

export const sureHeadings = testsOf(sure);
export const likelyHeadings = testsOf(likely);

const anyHeading = new RegExp([...sure, ...likely].map(([, { source }]) => source).join('|'));

export const isHeading = (cell: string): boolean => says(cell, anyHeading);
export const roleByHeading = (heading: string): ColumnRole | undefined =>
  [...sureHeadings, ...likelyHeadings].find(([, fits]) => fits(heading))?.[0];
export const isPartOfCoach = (heading: string): boolean => says(heading, partOfCoach);
export const isIgnored = (heading: string): boolean => says(heading, ignored);
export const isBlankHeading = (heading: string): boolean => says(heading, blank);

export const isRoom = (text: string): boolean =>
  /(sal(en)?|studio|room|hall(en)?|rum(met)?|pool(en)?|bassäng(en)?|suite|dojo)(\b|\d)/i.test(text);
export const mayBePerson = (text: string): boolean =>
  /^\p{Lu}[\p{L}.'’-]*([ /]\p{Lu}[\p{L}.'’-]*){0,2}$/u.test(text);
export const isWeek = (text: string): boolean =>
  /^(\D* )?(v|vecka|week)\.? ?\d\d?(,? \d{4})?$/i.test(text);
export const isPartOfDay = (text: string): boolean =>
  /^(morning|lunch(time)?|afternoon|evening|morgon|förmiddag|eftermiddag|kväll)(s?pass| classes)?:?$/i.test(
    text,
  );

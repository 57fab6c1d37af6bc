import type { Concept, Directory, Gym, User } from '@inhopp/contract/directory';
import { runsGym } from '@inhopp/contract/rights';
import { t } from '@/i18n';
import { directory } from '@/store/directory';
import { useHeld } from '@/store/loader';
import { useMe } from '@/store/signIn';
import { sortedByName } from '@/utils/lists';
import { deviceTimeZone } from '@/utils/timeZones';

/** Every look-up answers, also for an id that is gone. Lists are sorted by name. */
export interface Names {
  /** False only until the first answer after a sign-in. Unknown names are empty until then. */
  ready: boolean;
  chainName: string;
  /** "Former coach" for someone who has left. */
  personName: (id: string | null) => string;
  gym: (id: string) => Gym;
  concept: (id: string | null) => Concept;
  gyms: Gym[];
  myGyms: Gym[];
  /** Those of my gyms that I run. */
  adminGyms: Gym[];
  /** Without the retired ones. */
  concepts: Concept[];
  retiredConcepts: Concept[];
  /** The time zone of my first gym, for what belongs to no one gym. */
  homeZone: string;
}

const byId = <Item extends { id: string }>(items: Item[] = []): Map<string | null, Item> =>
  new Map(items.map((item) => [item.id, item]));

function namesOf(held: Directory | undefined, me: User): Names {
  const people = byId([...(held?.people ?? []), me]);
  const gyms = sortedByName(held?.gyms ?? []);
  const gymsById = byId(gyms);
  const concepts = sortedByName(held?.concepts ?? []);
  const conceptsById = byId(held?.concepts);
  const myGyms = gyms.filter(({ id }) => me.gymIds.includes(id));
  const homeZone = myGyms[0]?.timezone ?? deviceTimeZone();
  const { chainId } = me;

  return {
    ready: held !== undefined,
    chainName: held?.chain.name ?? '',
    personName: (id) => people.get(id)?.name ?? (held ? t('frame.formerCoach') : ''),
    gym: (id) => gymsById.get(id) ?? { id, chainId, name: '', timezone: homeZone },
    concept: (id) =>
      conceptsById.get(id) ?? {
        id: id ?? '',
        chainId,
        name: held ? t('frame.unknownConcept') : '',
        chatChannelId: '',
        color: 'blue',
        icon: 'star',
        retired: false,
      },
    gyms,
    myGyms,
    adminGyms: gyms.filter(({ id }) => runsGym(me, id)),
    concepts: concepts.filter(({ retired }) => !retired),
    retiredConcepts: concepts.filter(({ retired }) => retired),
    homeZone,
  };
}

let latest: { held: Directory | undefined; me: User; names: Names } | undefined;

/** Built once for all the rows that ask. */
function sharedNamesOf(held: Directory | undefined, me: User): Names {
  if (!latest || latest.held !== held || latest.me !== me)
    latest = { held, me, names: namesOf(held, me) };
  return latest.names;
}

export const useDirectory = (): Names => sharedNamesOf(useHeld(directory), useMe());

import { directoryApi } from '@/api/services/directory';
import { withItem, withoutId } from '@/utils/lists';
import type { Chain, Concept, Gym, Person } from '@inhopp/contract/directory';
import { defineResource } from './loader';

export const directory = defineResource({ name: 'directory', load: directoryApi.read });

export const putChain = (chain: Chain): void => directory.patch((held) => ({ ...held, chain }));

export const putGym = (gym: Gym): void =>
  directory.patch((held) => ({ ...held, gyms: withItem(held.gyms, gym) }));

export const dropGym = (id: string): void =>
  directory.patch((held) => ({ ...held, gyms: withoutId(held.gyms, id) }));

export const putConcept = (concept: Concept): void =>
  directory.patch((held) => ({ ...held, concepts: withItem(held.concepts, concept) }));

export const dropConcept = (id: string): void =>
  directory.patch((held) => ({ ...held, concepts: withoutId(held.concepts, id) }));

export const putPerson = ({ id, name }: Person): void =>
  directory.patch((held) => ({ ...held, people: withItem(held.people, { id, name }) }));

export const dropPerson = (id: string): void =>
  directory.patch((held) => ({ ...held, people: withoutId(held.people, id) }));

import { directoryApi } from '@/api/services/directory';
import { withItem, withoutId } from '@/utils/lists';
import type { Concept, Gym, Person } from '@inhopp/contract/directory';
import { defineResource } from './loader';

export const directory = defineResource({ name: 'directory', load: directoryApi.read });

export const putGym = (gym: Gym): void =>
  directory.patch((held) => ({ ...held, gyms: withItem(held.gyms, gym) }));

export const putConcept = (concept: Concept): void =>
  directory.patch((held) => ({ ...held, concepts: withItem(held.concepts, concept) }));

export const putPerson = ({ id, name }: Person): void =>
  directory.patch((held) => ({ ...held, people: withItem(held.people, { id, name }) }));

export const dropPerson = (id: string): void =>
  directory.patch((held) => ({ ...held, people: withoutId(held.people, id) }));

import { z } from 'zod';
import type { CallTable } from './callSpec';
import { conceptColors, conceptIcons, languages, roles } from './choices';
import { id, instant } from './fields';

export const userSchema = z
  .object({
    id,
    email: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    sharesPhone: z.boolean().describe('Colleagues see the number too, and not only their admins'),
    language: z.enum(languages),
    chainId: id,
    role: z.enum(roles).describe('`admin` for whoever runs any gym'),
    gymIds: z.array(id),
    adminGymIds: z.array(id).describe('Those of their gyms that they run'),
    conceptIds: z.array(id),
    active: z.boolean(),
    createdAt: instant,
    twoStep: z.boolean(),
    passwordIsTemporary: z.boolean(),
    hasSignedIn: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const gymSchema = z
  .object({ id, chainId: id, name: z.string(), timezone: z.string() })
  .meta({ id: 'Gym' });
export type Gym = z.infer<typeof gymSchema>;

export const conceptSchema = z
  .object({
    id,
    chainId: id,
    name: z.string(),
    chatChannelId: id,
    color: z.enum(conceptColors),
    icon: z.enum(conceptIcons),
    retired: z.boolean().describe('It gets no new sessions. All that it has stays'),
  })
  .meta({ id: 'Concept' });
export type Concept = z.infer<typeof conceptSchema>;

const personSchema = z.object({ id, name: z.string() }).meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const chainSchema = z.object({ id, name: z.string() });
export type Chain = z.infer<typeof chainSchema>;

const directorySchema = z.object({
  chain: chainSchema,
  gyms: z.array(gymSchema),
  concepts: z.array(conceptSchema),
  people: z.array(personSchema).describe('An id that is not here belongs to a former coach'),
});
export type Directory = z.infer<typeof directorySchema>;

export const directoryCalls = {
  'GET /directory': {
    summary: 'The names behind the ids in every other record of the chain',
    access: 'member',
    answer: directorySchema,
  },
} as const satisfies CallTable;

export type DirectoryEvent =
  | { type: 'me_changed'; user: User }
  | { type: 'person_changed'; person: Person }
  /** Several have joined: fetch `GET /directory` again. */
  | { type: 'people_stale' }
  | { type: 'person_removed'; id: string }
  /** To admins: fetch `GET /admin/coaches` again. */
  | { type: 'coaches_stale' }
  | { type: 'chain_changed'; chain: Chain }
  | { type: 'gym_changed'; gym: Gym }
  | { type: 'gym_removed'; id: string }
  | { type: 'concept_changed'; concept: Concept }
  | { type: 'concept_removed'; id: string };

import type { Directory, Person } from '@inhopp/contract/directory';
import { prepared } from '../../platform/database/sql';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { conceptsOf } from './concepts';
import { gymsOf } from './gyms';

export const directory: Feature = {
  routes: [
    route('GET /directory', async ({ db, caller: { chainId } }) => {
      const [chain, gyms, concepts, people] = await Promise.all([
        db.one<Directory['chain']>(prepared`select id, name from chains where id = ${chainId}`),
        gymsOf(db, chainId),
        conceptsOf(db, chainId),
        db.all<Person>(prepared`select id, name from users where chain_id = ${chainId}`),
      ]);
      return { chain, gyms, concepts, people };
    }),
  ],
};

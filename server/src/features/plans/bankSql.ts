import { limits } from '@inhopp/contract/limits';
import type { BankEntry, BankSearch } from '@inhopp/contract/plans';
import type { Queries } from '../../platform/database/queries';
import { limit, prepared, sql, type Sql } from '../../platform/database/sql';

export const searchable = (title: string): string => title.toLowerCase();

const containing = (text: string): string => `%${searchable(text).replace(/[\\%_]/g, '\\$&')}%`;

// One condition a word, because `like all` cannot use the trigram index.
const hasEveryWord = (words: string): Sql =>
  words
    .split(' ')
    .reduce((all, word) => sql`${all} and search_title like ${containing(word)}`, sql``);

export function searchBank(
  db: Queries,
  chainId: string,
  { concept, q, before, beforeId }: BankSearch,
): Promise<BankEntry[]> {
  // The best plan for a search depends on how rare its words are.
  const statement = q ? sql : prepared;
  // The page is picked from the indexes alone; only its own rows are then read and joined.
  return db.all(statement`
    select p.id, p.owner_id, u.name as owner_name, p.concept_id, p.updated_at,
      c.title, c.format, c.block_minutes, c.total_minutes
    from (
      select id from plans
      where shared and chain_id = ${chainId}
        ${concept ? sql`and concept_id = ${concept}` : sql``}
        ${q ? hasEveryWord(q) : sql``}
        ${before ? sql`and (updated_at, id) < (${before}, ${beforeId ?? null})` : sql``}
      order by updated_at desc, id desc
      ${limit(limits.bankPage)}
    ) page
    join plans p using (id)
    join plan_contents c on c.id = p.content_id
    join users u on u.id = p.owner_id
    order by p.updated_at desc, p.id desc`);
}

import type { OwnData } from '@inhopp/contract/account';
import type { AnswerOf } from '@inhopp/contract/calls';
import type { ImageVariant } from '@inhopp/contract/chat';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import type { Services } from '../../platform/services';
import type { EncodedImage } from './encodeImage';
import { hasMember } from './membership';

export function storeImage(
  tx: Transaction,
  ownerId: string,
  { width, height, picture, thumbnail }: EncodedImage,
): Promise<AnswerOf<'POST /uploads'>> {
  return tx.one(sql`
    insert into images (owner_id, width, height, picture, thumbnail)
    values (${ownerId}, ${width}, ${height}, ${picture}, ${thumbnail})
    returning id, width, height`);
}

/** An image is posted once, by its owner, so erasing the message can erase the image. */
export async function placeImage(
  tx: Transaction,
  ownerId: string,
  id: string,
  channelId: string,
): Promise<void> {
  const placed = await tx.run(sql`
    update images set channel_id = ${channelId}
    where id = ${id} and owner_id = ${ownerId} and channel_id is null`);
  if (!placed) throw new Problem('image_gone');
}

export async function readImage(
  db: Queries,
  userId: string,
  id: string,
  variant: ImageVariant,
): Promise<Buffer> {
  const [bytes] = await db.column<Buffer>(sql`
    select ${variant === 'full' ? sql`i.picture` : sql`i.thumbnail`}
    from images i left join channels c on c.id = i.channel_id
    where i.id = ${id}
      and case when c.id is null then i.owner_id = ${userId} else ${hasMember(userId)} end`);
  return found(bytes);
}

/** A user's images, oldest first, with one in memory at a time. */
export async function* exportImages(
  db: Queries,
  ownerId: string,
): AsyncGenerator<OwnData['images'][number]> {
  const ids = await db.column<string>(
    prepared`select id from images where owner_id = ${ownerId} order by created_at`,
  );
  for (const id of ids) {
    const [picture] = await db.column<Buffer>(sql`select picture from images where id = ${id}`);
    if (picture) yield { id, dataUri: `data:image/jpeg;base64,${picture.toString('base64')}` };
  }
}

export async function dropUnpostedImages({ db }: Pick<Services, 'db'>): Promise<void> {
  await db.run(
    sql`delete from images where channel_id is null and created_at < now() - interval '1 day'`,
  );
}

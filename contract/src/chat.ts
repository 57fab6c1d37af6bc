import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, text } from './fields';
import { limits } from './limits';
import { swapCardSchema } from './swaps';

const imageSizeSchema = z.object({ width: z.int(), height: z.int() });
export type ImageSize = z.infer<typeof imageSizeSchema>;

export const messageSchema = z
  .object({
    id,
    channelId: id,
    position: z.int().describe('Its place in the conversation, from 1. It never changes'),
    seq: z.int().describe("The channel's change number: of two copies, keep the higher"),
    senderId: id,
    text: z.string(),
    imageId: id.nullable(),
    imageSize: imageSizeSchema.nullable(),
    swap: swapCardSchema.nullable(),
    erased: z.boolean().describe('It was deleted, and only its place is left'),
    createdAt: instant,
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

const readStateSchema = z.object({
  unread: z
    .int()
    .describe(
      "Other people's messages after readPosition that are not erased. A card counts only while it is open and tags me",
    ),
  unreadCards: z.array(z.int()).describe('The positions of the cards that count'),
  readPosition: z.int(),
  lastPosition: z.int(),
  seq: z.int().describe('The change number at which these figures held'),
});
export type ReadState = z.infer<typeof readStateSchema>;

const channelSchema = readStateSchema
  .extend({
    id,
    name: z.string(),
    gymId: id.nullable(),
    conceptId: id.nullable(),
    lastMessage: messageSchema.nullable(),
  })
  .meta({ id: 'Channel' });
export type Channel = z.infer<typeof channelSchema>;

const cursor = z.coerce.number<number>().int().min(0).optional();

const messageRangeSchema = z
  .object({
    after: cursor.describe(`A seq: the next ${limits.changePage} changes, by seq`),
    before: cursor.describe(`A position: the ${limits.messagePage} messages before it`),
  })
  .refine(
    ({ after, before }) => after === undefined || before === undefined,
    'Give after or before, not both',
  );
export type MessageRange = z.infer<typeof messageRangeSchema>;

const imageVariantSchema = z.enum(['full', 'thumbnail']);
export type ImageVariant = z.infer<typeof imageVariantSchema>;

export const chatCalls = {
  'GET /channels': {
    summary: "My channels: the gyms', then the concepts'",
    access: 'member',
    answer: z.array(channelSchema),
  },
  'GET /channels/:id/members': {
    summary: "The ids of a channel's members",
    access: 'member',
    answer: z.array(id),
  },
  'GET /channels/:id/phones': {
    summary: "Those of the members' phone numbers that I may see",
    access: 'member',
    answer: z.array(z.object({ userId: id, phone: z.string() })),
  },
  'GET /channels/:id/messages': {
    summary: "A channel's latest messages, earlier ones, or what has changed. Oldest first",
    access: 'member',
    query: messageRangeSchema,
    answer: z.array(messageSchema),
  },
  'DELETE /messages/:id': {
    summary: 'Erase my message, or as an admin any in a concept or a gym that I run',
    access: 'member',
    answer: messageSchema,
  },
  'POST /uploads': {
    summary: 'Store a JPEG, PNG or WebP image, to be posted within a day',
    access: 'member',
    uploadBytes: limits.imageBytes,
    answer: imageSizeSchema.extend({ id }),
  },
  'GET /uploads/:id': {
    summary: 'An image in one of my channels, or one that I have yet to post',
    access: 'member',
    query: z.object({ size: imageVariantSchema.default('full') }),
    download: 'image/jpeg',
  },
} as const satisfies CallTable;

const messageFrameSchema = z
  .object({
    type: z.literal('message'),
    id: id.optional(),
    channelId: id,
    text: text(0, limits.messageText).default(''),
    imageId: id.nullable().default(null),
  })
  .refine((frame) => frame.text || frame.imageId, 'A message needs text or an image');
export type MessageFrame = z.infer<typeof messageFrameSchema>;

export const chatFrameSchemas = [
  z.object({ type: z.literal('join'), channelId: id }),
  messageFrameSchema,
  z.object({ type: z.literal('read'), channelId: id, position: z.int().min(0).optional() }),
] as const;

export type ChatEvent =
  /** Posted or erased. To its sender, this is the acknowledgement. */
  | ({ type: 'message' } & Message)
  | ({ type: 'swap_card_updated' } & Message)
  | ({ type: 'unread'; channelId: string } & ReadState)
  /** A card was erased, or too many messages to send: catch up with `after`, and count again. */
  | { type: 'channel_stale'; channelId: string };

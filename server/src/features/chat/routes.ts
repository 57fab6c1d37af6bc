import { limits } from '@inhopp/contract/limits';
import type { Feature } from '../../platform/feature';
import { route, writeRoute } from '../../platform/http/route';
import { limitWrites } from '../../platform/http/userLimits';
import { rateLimit } from '../../platform/rateLimit';
import { channelsOf, markRead, unreadEvent } from './channels';
import { encodeImage } from './encodeImage';
import { eraseMessage } from './erase';
import { messagesIn } from './history';
import { dropUnpostedImages, readImage, storeImage } from './images';
import { memberIdsOf, memberPhonesOf, requireMember } from './membership';
import { postMessage } from './post';

const limitMessages = rateLimit('messages', limits.messagesPerMinute, 60);
const limitUploads = rateLimit('uploads', limits.imagesPerMinute, 60);
const limitDailyUploads = rateLimit('daily-uploads', limits.imagesPerDay, 86_400);

export const chat: Feature = {
  routes: [
    route('GET /channels', ({ db, caller }) => channelsOf(db, caller)),

    route('GET /channels/:id/members', async ({ db, caller, params }) => {
      await requireMember(db, caller.id, params.id);
      return memberIdsOf(db, params.id);
    }),

    route('GET /channels/:id/phones', async ({ db, caller, params }) => {
      await requireMember(db, caller.id, params.id);
      return memberPhonesOf(db, caller, params.id);
    }),

    route('GET /channels/:id/messages', ({ db, caller, params, query }) =>
      messagesIn(db, caller, params.id, query),
    ),

    writeRoute('DELETE /messages/:id', ({ tx, caller, params }) =>
      eraseMessage(tx, caller, params.id),
    ),

    route('POST /uploads', async ({ db, caller, file, transact }) => {
      await limitUploads(db, caller.id);
      await limitDailyUploads(db, caller.id);
      const image = await encodeImage(file);
      return transact((tx) => storeImage(tx, caller.id, image));
    }),

    route('GET /uploads/:id', ({ db, caller, params, query }) =>
      readImage(db, caller.id, params.id, query.size),
    ),
  ],

  frames: {
    async join({ db, caller, frame, reply }) {
      reply(await unreadEvent(db, caller.id, frame.channelId));
    },

    async message({ db, caller, frame, reply }) {
      await limitWrites(caller);
      await limitMessages(db, caller.id);
      const { message, isRepeat } = await db.transaction((tx) => postMessage(tx, caller, frame));
      if (isRepeat) reply({ type: 'message', ...message });
    },

    read: ({ db, caller, frame }) =>
      db.transaction((tx) => markRead(tx, caller.id, frame.channelId, frame.position)),
  },

  chores: [{ name: 'drop unposted images', everySeconds: 3600, run: dropUnpostedImages }],
};

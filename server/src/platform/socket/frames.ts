import { id } from '@inhopp/contract/fields';
import { clientFrameSchema, type ParsedFrame, type ServerEvent } from '@inhopp/contract/socket';
import { z } from 'zod';
import { explainFailure, type Member } from '../callers';
import { reportProblem } from '../log';
import { parseInput, Problem } from '../problem';
import type { Services } from '../services';
import { send, type Peer } from './hub';

export interface FrameContext<Frame = ParsedFrame> extends Services {
  caller: Member;
  frame: Frame;
  /** Answers this socket alone. */
  reply(event: ServerEvent): void;
}

type FrameHandler<Frame = ParsedFrame> = (context: FrameContext<Frame>) => Promise<void>;

export type FrameHandlers = { [Frame in ParsedFrame as Frame['type']]?: FrameHandler<Frame> };

const identified = z.object({ id });

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Problem('invalid_input', { reason: 'the frame is not JSON' });
  }
}

async function handleFrame(
  peer: Peer,
  text: string,
  handlers: FrameHandlers,
  services: Services,
): Promise<void> {
  if (!peer.member || peer.socket.readyState !== peer.socket.OPEN) return;
  const reply = (event: ServerEvent): void => send(peer, event);
  let input: unknown;
  try {
    input = readJson(text);
    const frame = parseInput(clientFrameSchema, input);
    const handler = handlers[frame.type] as FrameHandler | undefined;
    await handler?.({ ...services, caller: peer.member, frame, reply });
  } catch (error) {
    const failure = await explainFailure(services.db, peer.signInId, error);
    const { body } = reportProblem(services.log, failure, 'socket frame');
    reply({ ...body, type: 'error', id: identified.safeParse(input).data?.id });
  }
}

/** Handles a peer's frames in order, from when `admitted` settles. */
export function receiveFrames(
  peer: Peer,
  admitted: Promise<void>,
  handlers: FrameHandlers,
  services: Services,
): void {
  let previous = admitted;
  let waiting = 0;
  peer.socket.on('message', (data) => {
    // While frames wait, nothing more is read, so a flood holds up only its own socket.
    waiting += 1;
    peer.socket.pause();
    previous = previous.then(async () => {
      await handleFrame(peer, data.toString(), handlers, services);
      waiting -= 1;
      if (waiting === 0) peer.socket.resume();
    });
  });
}

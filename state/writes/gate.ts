import type { ServerWriter, WriteOptions } from '@midwatch/client';
import { type Server, type WriteBlock, writeBlockFor } from '@midwatch/core';
import { isAnswering } from '../health';
import { presenceOf, type Runtime } from '../runtime';
import { findServer } from '../servers';
import { writingClientFor } from '../servers/clients';
import { settingsOf } from '../settings';
import { allowanceOf } from '../tier';
import { checkWriteSession } from './writeMode';

export class WriteBlocked extends Error {
  readonly block: WriteBlock;

  constructor(block: WriteBlock) {
    super(block);
    this.block = block;
  }
}

/** Throws WriteBlocked unless this server may be written to at this very moment. */
export function passGate(runtime: Runtime, serverId: string): Server {
  const server = findServer(runtime, serverId);
  if (!server) throw new WriteBlocked('off');
  const block = writeBlockFor(serverId, {
    ...presenceOf(runtime).getState(),
    session: checkWriteSession(runtime),
    activeServerId: settingsOf(runtime).getState().activeServerId,
    tierAllows: allowanceOf(runtime).writeMode,
    answering: isAnswering(runtime, server),
  });
  if (block) throw new WriteBlocked(block);
  return server;
}

export type Write<Reply> = (writer: ServerWriter, options: WriteOptions) => Promise<Reply>;

/** The app's only way to write. `onLeaving` runs if the gate lets the request out. */
export function writeThroughGate<Reply>(
  runtime: Runtime,
  server: Server,
  write: Write<Reply>,
  onLeaving: () => void,
): Promise<Reply> {
  return write(writingClientFor(runtime, server), {
    beforeSend: () => {
      if (passGate(runtime, server.id) !== server) throw new WriteBlocked('off');
      onLeaving();
    },
  });
}

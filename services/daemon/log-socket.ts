import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { RequestError } from '@/services/transport/request-error';
import type { SocketListeners, TransportSocket } from '@/services/transport/transport';
import type { LogLine, LogWindow } from '@/types/log';

import type { DaemonClient } from './client';
import { type LogStreamOptions, mapLogLine, wireLineSchema } from './log-wire';

const OLDER_PAGE_SIZE = 1000;

const indexedLinesSchema = z.array(wireLineSchema.extend({ index: z.int().nonnegative() }));
const messageSchema = z.object({ type: z.string(), lines: indexedLinesSchema.default([]) });
const pageSchema = z.object({ lines: indexedLinesSchema });

function createListeners(
  { onOpen, onData, onLines }: LogStreamOptions<LogWindow>,
  onEnd: () => void,
  onError: (error: Error) => void,
): SocketListeners {
  return {
    onOpen: () => onOpen?.(),
    onClose: (error) => onError(error ?? new RequestError({ kind: 'connection_lost' })),
    onMessage(text) {
      onData?.();
      const [, message] = attempt(() => messageSchema.parse(JSON.parse(text)));
      if (!message) return onError(new RequestError({ kind: 'invalid_response' }));
      const [firstLine] = message.lines;
      if (firstLine) onLines({ firstIndex: firstLine.index, lines: message.lines.map(mapLogLine) });
      if (message.type === 'end') onEnd();
    },
  };
}

/** Reads a log from its WebSocket. Rejects if the socket closes before its `end` message. */
export async function streamLogSocket(
  client: DaemonClient,
  socketPath: string,
  afterIndex: number | null,
  options: LogStreamOptions<LogWindow>,
): Promise<void> {
  const path = afterIndex === null ? socketPath : `${socketPath}?after=${afterIndex}`;
  let pendingSocket: Promise<TransportSocket> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      const listeners = createListeners(options, resolve, reject);
      options.signal.addEventListener('abort', () => listeners.onClose(null));
      pendingSocket = client.openSocket(path, listeners);
      pendingSocket.catch(reject);
    });
  } finally {
    (await pendingSocket)?.close();
  }
}

/** Returns the page of lines that ends just before `beforeIndex`, or none if it is gone. */
export function fetchOlderLines(
  client: DaemonClient,
  socketPath: string,
  beforeIndex: number,
): Promise<LogLine[]> {
  return client.getJson(`${socketPath}?before=${beforeIndex}&limit=${OLDER_PAGE_SIZE}`, (body) => {
    const { lines } = pageSchema.parse(body);
    return lines.at(-1)?.index === beforeIndex - 1 ? lines.map(mapLogLine) : [];
  });
}

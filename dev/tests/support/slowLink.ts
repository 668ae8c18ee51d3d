import { SECOND } from '@midwatch/core';

const PACKET_BYTES = 10_000;

/** Wraps a fetch so that all its replies share one link, a packet at a time. For fake timers. */
export const slowLink = (bytesASecond: number) => (send) => {
  let freeAt = 0;
  return async (url: string, init: RequestInit) => {
    const reply = await send(url, init);
    let rest = new Uint8Array(await reply.arrayBuffer());
    const headers = new Headers(reply.headers);
    headers.set('content-length', String(rest.length));
    const body = new ReadableStream({
      async pull(stream) {
        init.signal.throwIfAborted();
        const packet = rest.subarray(0, PACKET_BYTES);
        rest = rest.subarray(PACKET_BYTES);
        freeAt = Math.max(freeAt, Date.now()) + (packet.length / bytesASecond) * SECOND;
        await new Promise((resolve) => setTimeout(resolve, freeAt - Date.now()));
        stream.enqueue(packet);
        if (rest.length === 0) stream.close();
      },
    });
    return new Response(body, { status: reply.status, headers });
  };
};

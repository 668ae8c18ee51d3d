import { ServerError } from '@midwatch/core';
import type { AxiosAdapter } from 'axios';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Above a full page of the largest runs that Appwrite stores. */
export const MAX_REPLY_BYTES = 64 * 1024 * 1024;

/**
 * Axios's own fetch adapter needs React Native's Request worked around, caps a reply on a phone
 * only once it has all arrived, and costs more time than the request when a whole fleet is checked.
 */
export function fetchAdapter(fetch: Fetch): AxiosAdapter {
  return async (config) => {
    const response = await fetch(config.url ?? '', {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data,
      signal: config.signal as AbortSignal,
      redirect: 'manual',
      credentials: 'omit',
    });
    const { status, statusText, headers } = response;
    const data = await readText(response);
    return { status, statusText, headers: Object.fromEntries(headers), data, config };
  };
}

async function readText(response: Response): Promise<string> {
  const declaredBytes = Number(response.headers.get('content-length'));
  checkSize(declaredBytes);
  const sizeIsKnown = declaredBytes > 0 && !response.headers.has('content-encoding');
  const reader = sizeIsKnown ? undefined : response.body?.getReader();
  if (!reader) return response.text();

  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    checkSize(bytes);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}

function checkSize(bytes: number): void {
  if (bytes > MAX_REPLY_BYTES) throw new ServerError({ kind: 'tooLarge' });
}

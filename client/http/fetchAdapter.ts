import { ServerError } from '@midwatch/core';
import type { AxiosAdapter } from 'axios';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Above a full page of the largest runs that Appwrite stores. */
export const MAX_REPLY_BYTES = 64 * 1024 * 1024;

export type OnProgress = (receivedBytes: number) => void;

/** The only ones that the client reads. Axios goes over each header that it is given several times. */
const WANTED_HEADERS = ['date', 'retry-after', 'x-ratelimit-reset'] as const;
export type ReplyHeaders = Partial<Record<(typeof WANTED_HEADERS)[number], string>>;

/**
 * Axios's own fetch adapter needs React Native's Request worked around, caps a reply on a phone
 * only once it has all arrived, and costs more time than the request when a whole fleet is checked.
 * The headers go around axios, whose errors would carry the key.
 */
export function fetchAdapter(
  fetch: Fetch,
  sentHeaders: Record<string, string>,
  onProgress?: OnProgress,
): AxiosAdapter {
  return async (config) => {
    const response = await fetch(config.url ?? '', {
      method: config.method?.toUpperCase(),
      headers: sentHeaders,
      body: config.data,
      signal: config.signal as AbortSignal,
      redirect: 'manual',
      credentials: 'omit',
    });
    const { status, statusText, headers } = response;
    // A caller's limit is for what it asked for. An error or a web page must still be read as one.
    const isAsked = status < 300 && !headers.get('content-type')?.includes('html');
    const maxBytes = (isAsked && config.maxContentLength) || MAX_REPLY_BYTES;
    const data = await readText(response, headers, maxBytes, isAsked ? onProgress : undefined);
    const wanted: ReplyHeaders = {};
    for (const name of WANTED_HEADERS) {
      const value = headers.get(name);
      if (value) wanted[name] = value;
    }
    return { status, statusText, headers: wanted, data, config };
  };
}

/** It is handed the headers because expo/fetch builds them anew each time that they are read. */
async function readText(
  response: Response,
  headers: Headers,
  maxBytes: number,
  onProgress?: OnProgress,
): Promise<string> {
  const declaredBytes = Number(headers.get('content-length'));
  checkSize(declaredBytes, maxBytes);
  const sizeIsKnown = declaredBytes > 0 && !headers.has('content-encoding');
  const reader = sizeIsKnown && !onProgress ? undefined : response.body?.getReader();
  if (!reader) return response.text();

  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    checkSize(bytes, maxBytes);
    text += decoder.decode(chunk.value, { stream: true });
    onProgress?.(bytes);
  }
  return text + decoder.decode();
}

function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new ServerError({ kind: 'tooLarge' });
}

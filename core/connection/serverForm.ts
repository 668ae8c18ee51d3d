import { z } from 'zod/v3';
import { type Schema, type Server, serverSchema } from '../model';
import { type EndpointReading, isCloudEndpoint, isSameHost, readEndpoint } from './endpoint';
import { cleanPasted, looksLikeKey } from './pasted';

const NAME_MAX_LENGTH = 40;
const KEY_MAX_LENGTH = 8000;
const WHOLE_KEY = /\b(?:standard_)?[\da-f]{256}\b/g;

/** The form's error messages are these codes; the screen has their words. */
export type FormProblem =
  | Exclude<EndpointReading['kind'], 'endpoint'>
  | 'nameEmpty'
  | 'nameTooLong'
  | 'projectEmpty'
  | 'projectInvalid'
  | 'keyEmpty'
  | 'keyInvalid'
  | 'keyTooLong'
  | 'keyNeededAgain';

const problem = (code: FormProblem): string => code;
const isFilled = (text: string): boolean => text !== '';
const isNoKey = (text: string): boolean => !looksLikeKey(text);

const name = z
  .string()
  .transform((typed) =>
    typed
      .normalize('NFC')
      .replace(/[\s\u200b]+/g, ' ')
      .trim(),
  )
  .refine(isFilled, problem('nameEmpty'))
  .refine(isNoKey, problem('keyMisplaced'))
  .refine((text) => [...text].length <= NAME_MAX_LENGTH, problem('nameTooLong'));

const projectId = z
  .string()
  .transform(cleanPasted)
  .refine(isFilled, problem('projectEmpty'))
  .refine(isNoKey, problem('keyMisplaced'))
  .refine((text) => /^[a-z\d][\w.-]{0,35}$/i.test(text), problem('projectInvalid'));

function cleanKey(typed: string): string {
  const key = cleanPasted(typed);
  // A terminal or an e-mail wraps a long key over several lines.
  const joined = key.replace(/\s+/g, '');
  if (/^(?:standard_)?[\da-f]{64,}$/.test(joined)) return joined;
  const [whole, rival] = key.match(WHOLE_KEY) ?? [];
  return whole && !rival ? whole : key;
}

const key = z
  .string()
  .max(KEY_MAX_LENGTH, problem('keyTooLong'))
  .transform(cleanKey)
  .refine((text) => /^[!-~]*$/.test(text) && !text.includes('...'), problem('keyInvalid'));

export interface ServerForm extends Pick<Server, 'name' | 'kind' | 'endpoint' | 'projectId'> {
  /** Empty keeps the saved key. */
  key: string;
}

/** Cleans and checks the Add and Edit Server form. `saved` is the server being edited. */
export function serverFormSchema(
  allowLoopbackHttp: boolean,
  saved?: Server,
): Schema<ServerForm, ServerForm> {
  const endpoint = z.string().transform((typed, context) => {
    const reading = readEndpoint(typed, allowLoopbackHttp);
    if (reading.kind === 'endpoint') return reading.endpoint;
    context.addIssue({ code: 'custom', message: problem(reading.kind), fatal: true });
    return z.NEVER;
  });
  return z
    .object({
      name,
      kind: serverSchema.shape.kind,
      endpoint,
      projectId,
      key: saved ? key : key.refine(isFilled, problem('keyEmpty')),
    })
    .refine((form) => form.projectId !== form.key, {
      path: ['projectId'],
      message: problem('keyMisplaced'),
    })
    .refine((form) => !saved || form.key !== '' || isSameHost(form.endpoint, saved.endpoint), {
      path: ['key'],
      message: problem('keyNeededAgain'),
    })
    .transform((form) => ({ ...form, kind: isCloudEndpoint(form.endpoint) ? 'cloud' : form.kind }));
}

export function isSameProject(a: Pick<Server, 'endpoint' | 'projectId'>, b: typeof a): boolean {
  return a.endpoint === b.endpoint && a.projectId === b.projectId;
}

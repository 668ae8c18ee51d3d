import { type Line, type LineRole, readLines } from './lines';
import { messageAt, wordsOfLogLine } from './message';

/** What an error output says went wrong. */
interface Fault {
  headline: string;
  /** Every line that helps to tell this fault from another. */
  messages: string[];
  /** The innermost frame of the function's own code, if the output names one. */
  frame: string;
}

const TROUBLE =
  /error|fail|fatal|exception|panic|invalid|cannot|could not|unable|denied|refused|rejected|exceeded|missing|not found|timed? ?out/i;
/** The runtime's own last word, whatever the function had logged by then. */
const TIMED_OUT = 'Execution timed out.';
const MOST_DETAILS = 4;

/** Null when there is no output. */
export function readFault(errors: string): Fault | null {
  const lines = readLines(errors);
  if (lines.length === 0) return null;
  return fromTraceback(lines) ?? fromStack(lines) ?? fromLog(lines);
}

/** Python prints the frames first, innermost last, and chained exceptions before the final one. */
function fromTraceback(lines: Line[]): Fault | null {
  const raised: string[] = [];
  let frame = '';
  let inTraceback = false;
  let headline = '';
  let wrapsLast = false;
  lines.forEach((line, index) => {
    if (line.text.startsWith('Traceback (')) inTraceback = true;
    else if (inTraceback && line.role === 'frame') frame = line.text || frame;
    else if (inTraceback && !line.indented) {
      const message = messageAt(lines, index);
      const wrapped = wrapsLast ? raised.at(-1) : '';
      headline = wrapped?.includes(': ') ? `${message} (${wrapped})` : message;
      raised.push(message);
      inTraceback = wrapsLast = false;
    } else if (line.text.startsWith('The above exception was')) wrapsLast = true;
  });
  const messages = [...raised.slice(0, 1), ...raised.slice(-1)];
  return headline ? { headline, messages, frame } : null;
}

/** Other runtimes print the message first. The last error with a stack is what ended the run. */
function fromStack(lines: Line[]): Fault | null {
  const roles = lines.map((line) => line.role);
  const lastFrame = roles.lastIndexOf('frame');
  const typed = roles.lastIndexOf('error', lastFrame);
  const lastText = lastFrame < 0 ? -1 : roles.lastIndexOf('text', roles.indexOf('frame'));
  const untyped = isQuotedReply(lines, lastText) ? lastText - 1 : lastText;
  // Frames before the only error are a traceback that has lost its first line.
  const index = [typed, roles.lastIndexOf('error'), untyped].find((found) => found >= 0) ?? -1;
  if (index < 0) return null;

  const after = lines.slice(index + 1);
  const message = messageAt(lines, index);
  const rootCause = textsOf(after, 'cause').slice(-1);
  return {
    headline: rootCause[0] ?? message,
    messages: [message, ...rootCause, ...textsOf(after, 'detail').slice(0, MOST_DETAILS)],
    frame: textsOf(after, 'frame').find(Boolean) ?? '',
  };
}

function isQuotedReply(lines: Line[], index: number): boolean {
  const above = lines[index - 1];
  return above?.role === 'text' && above.text.endsWith('response:');
}

/** Plain log lines: the first that reports trouble, and the last word on it. */
function fromLog(lines: Line[]): Fault {
  const spoken = lines.filter((line) => line.role !== 'noise' && line.role !== 'frame');
  const texts = (spoken.length > 0 ? spoken : lines).map((line) => line.text);
  if (texts.at(-1) === TIMED_OUT) return { headline: TIMED_OUT, messages: [TIMED_OUT], frame: '' };
  const first = texts.find((text) => TROUBLE.test(text)) ?? texts.find(Boolean) ?? '';
  const details = textsOf(lines, 'detail').slice(0, MOST_DETAILS);
  return {
    headline: wordsOfLogLine(first),
    messages: [first, ...details, ...texts.slice(-1)],
    frame: '',
  };
}

function textsOf(lines: Line[], role: LineRole): string[] {
  return lines.filter((line) => line.role === role).map((line) => line.text);
}

/** A line of a stack trace. The groups name its function and file, never its line number. */
const FRAME_PATTERNS = {
  python: /^\s*(?:\| +)?File "([^"]*)", line \d+(?:, in (.*))?/,
  php: /^#\d+ (?:(\S+)\(\d+\): ([^(]*)|\{main\}|\[internal function\])/,
  dart: /^#\d+ +([^(]*)\((\S*?)(?::\d+){0,2}\)/,
  ruby: /^\s*(?:from )?(\S+):\d+:in [`']([^']*)'$/,
  go: /^(?:created by \S+|((?:[\w/-]+\.)+(?:\(\*?\w+\)\.)?[\w.[\]]+|panic)\((?:[{\d.][^()]*)?\)$)/,
  // JavaScript, the JVM and .NET
  others: /^\s+at (?:async |new )?(.*)/,
};

/** Frames of the runtime and of packages, which many unrelated faults pass through. */
const LIBRARY_PLACES = [
  'node_modules',
  'node:',
  'site-packages',
  'dist-packages',
  '/lib/python',
  '<frozen',
  '/vendor/',
  '/gems/',
  '/lib/ruby/',
  '<internal:',
  'dart:',
  'package:',
  'ext:',
  'deno.land',
  '(<anonymous>',
  '(native',
  '(index ',
  '/server/src/server.',
];
const LIBRARY_NAME =
  /^(?:(?:javax?|jdk|sun|kotlinx?|okhttp3|io\.appwrite|com\.(?:google|fasterxml)|System|Microsoft|runtime|net\/http)\.|panic$)/;
/** Ruby gives a built-in method the file and line of its caller. */
const RUBY_BUILT_IN =
  /\.rb (?:\w+[#.])?(?:\W+|fetch|Integer|Float|each|map|sum|read|open|require)$/;

/** The function and file that a stack frame names: empty for a library's, null for another line. */
export function frameOf(line: string): string | null {
  for (const framePattern of Object.values(FRAME_PATTERNS)) {
    const frame = framePattern.exec(line)?.slice(1).join(' ').trim();
    if (frame === undefined) continue;
    return isLibrary(frame) ? '' : withoutPosition(frame);
  }
  return null;
}

/** Hermes finds plain text many times faster than it scans with a pattern. */
function isLibrary(frame: string): boolean {
  return (
    LIBRARY_PLACES.some((place) => frame.includes(place)) ||
    LIBRARY_NAME.test(frame) ||
    (frame.includes('.rb ') && RUBY_BUILT_IN.test(frame))
  );
}

/** Folders, line numbers and generated names all change from one deployment to the next. */
function withoutPosition(frame: string): string {
  return (frame.match(/[^\s(){]+/g) ?? [])
    .map((part) => part.slice(part.lastIndexOf('/') + 1).replace(/\?.*|[:$]\d+|^\d+$/g, ''))
    .filter(Boolean)
    .join(' ');
}

import fc from 'fast-check';
import { readCause } from './cause';

const keyOf = (errors: string) => readCause({ errors, httpCode: 500 }).key;
const headlineOf = (errors: string) => readCause({ errors }).headline;
/** Each «a|b» gives one text with a and another with b. */
const bothOf = (text: string) =>
  [0, 1].map((side) => text.replace(/«([^»]*)»/g, (_, choice) => choice.split('|')[side]));
const traceback = (place: string, raised: string) =>
  `Traceback (most recent call last):\n  File "/app/main.py", line «3|41», in ${place}\n    go()\n${raised}`;
const zodError = (path: string) =>
  `ZodError: ${JSON.stringify([{ code: 'invalid_type', path: ['user', path], message: 'Required' }], null, 2)}\n    at read (/a.js:1:1)`;
const pydanticError = (reason: string) =>
  traceback(
    'read',
    `ValidationError: 1 validation error for Cart\ntotal\n  ${reason} [type=x, input_value=1]`,
  );
const prismaError = (reason: string) =>
  `PrismaClientKnownRequestError: \nInvalid invocation:\n\n\n${reason}\n    at save (/a.js:1:1)`;

test.each([
  '«|try 1 failed\n»Execution timed out.',
  `SyntaxError: Unexpected token '<', "«<html>\r\n<b|<!DOCTYPE »"... is not valid JSON`,
  'Could not charge «Ana|Bo»:\nCardDeclined: no funds\n    at pay (/a.js:1:1)',
  'Error: Coupon not found: «spring-sale|welcome»',
  "UnicodeDecodeError: 'utf-8' codec can't decode byte «0xe9: invalid continuation|0xff: invalid start» byte",
  'Error: order «8841|ord_XkQzLmWvTbNp» is locked\n    at pay (/app/«a|b»/main.js:«1:2|30:9»)',
  'Error: no account for «ana@example.com|k.ito+7@mail.example.net»',
  'Error: connect ETIMEDOUT «10.0.0.4:5432|2001:db8::5e:5432»',
  'Error: connect ECONNREFUSED «127.0.0.1|::1»:6379',
  'Error: expired on «Thu, 07 Jan 2027 18:51:09|Mon, 01 Feb 2027 03:00:00» GMT',
  'Error: file of «900 KB|1.2 GB» is too large, «1 row|12 rows» skipped',
  'Error: import «404|500» failed',
  "Error: ENOENT: no such file or directory, open '/tmp/«march|april».csv'",
  `SyntaxError: Unexpected token «'<', "<html>"|'B', "Bad Gateway"» is not valid JSON`,
  'Error: rejected {"name":"«Ana|Bo»","error":"duplicate"}',
  "Error: User '«ana|bo»' not found",
  "AppwriteException: Document with the requested ID '«spring-sale|66f1a2b3000c»' could not be found.",
  'error: duplicate key: Key (slug)=(«home|about») already exists',
  '«|(node:7) DeprecationWarning: old\nretrying\n»TypeError: x is not a function\n    at a (/a.js:1:1)',
  '«|\u001b[31m»Error: boom«|\u001b[0m\r»\n    at a (/a.js:1:1)',
  traceback('read', "ValueError: could not convert string to float: '«abc|1,5»'"),
  'Exception in thread "«main|pool-1»" java.lang.NumberFormatException: For input string: "«a|b c»"\n\tat Main.lambda$run$«0|2»(Main.java:4)',
  'panic: strconv.Atoi: parsing "«two|n/a»": invalid syntax\n\ngoroutine «1|18» [running]:\nmain.read(0x«1|c0»)\n\t/app/main.go:3 +0x26',
  'Unhandled exception:\nFormatException: Invalid radix-10 number (at character 1)\n«two|n/a»\n^\n\n#0      read (file:///app/main.dart:1:2)',
  "PHP Fatal error:  Uncaught Exception: no stock in /app/main.php:«3|9»\nStack trace:\n#0 /app/main.php(«7|12»): sell('«hat|cap»')\n#1 {main}",
  "Unhandled exception. System.FormatException: The input string '«a|b»' was not in a correct format.\n   at Shop.Read(String s) in /app/Shop.cs:line «3|14»",
  '/app/main.rb:«3|8»:in `bill\': undefined method `total\' for {:name=>"«Ana|Bo»"}:Hash (NoMethodError)',
  traceback('read', "ValueError: '«two|n/a»' is not a valid Colour"),
  traceback('read', "ValueError: time data '«two|n/a»' does not match format '%Y'"),
  'java.lang.IllegalArgumentException: Invalid UUID string: «two|n/a»',
  'row 1 is invalid«|\nrow 2 is invalid\nrow 9 is invalid»',
  '{"level":50,"time":«1799347869326|1799347870001»,"reqId":"«abc|xyz»","msg":"charge failed"}',
  'Error: lock «kXbQzLmPwRtY|cus_abcdEfghijKlmnopQr» is held',
  'Error: cannot resize «cat.png|IMG_2231.jpeg»',
  'Error: 500 Server Error for url: https://a.test/users/«ana|bo»',
  'Error: «1 item|503 items» failed, ended with «404|12» errors',
  'Error: bad signature «aGVs+bG8/d29y=|Zm9v/YmFy+ab==»',
  'Error: closed since «March 3, 2026 9:00 AM|May 1, 2026 11:00 PM»',
  "TypeError: must be a number. Received type string ('«a|b c»')",
  'java.lang.IllegalArgumentException: No enum constant shop.Plan.«GOLD|silver»',
  "panic: invalid character '«<|B»' looking for beginning of value",
  traceback('read', "ValueError: unknown colour '«teal|n/a»'"),
  traceback('read', "ValueError: bad payload «{'a': 1}|{}»"),
])('one cause: %j', (text) => {
  const [one, other] = bothOf(text);
  expect(keyOf(one)).toBe(keyOf(other));
});

test.each([
  'Error: upstream answered «401|503»',
  'Error: HTTP «404|500»',
  zodError('«email|plan»'),
  pydanticError('«Field required|Input should be a valid integer»'),
  prismaError('«Unique|Foreign key» constraint failed'),
  'GET /a resulted in a «401 Unauthorized|404 Not Found» response:\n{"ok":false}\n#0 /app/a.php(3): get()',
  'Error: «401 Incorrect|429 Incorrect» request',
  'Error: getaddrinfo ENOTFOUND «mail|pay».example.com',
  "Error: Cannot find module '«sharp|./utils»'",
  'AppwriteException: Invalid document structure: Unknown attribute: "«total|email»"',
  'Error: boom\n    at send (/app/node_modules/a/a.js:1:1)\n    at «pay|refund» (/app/main.js:1:1)',
  'Error: boom\n    at default (/app/«pay|refund».js:1:1)',
  'TypeError: fetch failed\n    at main (/a.js:1:1) {\n  [cause]: Error: «read ECONNRESET|certificate has expired»\n      at node:net:1:1\n}',
  "AggregateError\n    at node:net:1:1 {\n  code: '«ETIMEDOUT|ECONNREFUSED»'\n}",
  'ValidationError:\n«name is required|age is negative»\n    at a (/a.js:1:1)',
  traceback('«read|write»', 'ZeroDivisionError: division by zero'),
  traceback('read', "AttributeError: 'NoneType' object has no attribute '«get|id»'"),
  `${traceback('read', '«TimeoutError|PermissionError»')}\n\nThe above exception was the direct cause of the following exception:\n\n${traceback('main', 'RuntimeError: sync failed')}`,
  'panic: runtime error: invalid memory address\n\ngoroutine 1 [running]:\nmain.(*Shop).«Pay|Refund»(0x0)\n\t/app/main.go:3 +0x26',
  "/app/main.rb:3:in `fetch': key not found: :«total|email» (KeyError)",
  'PDOException: SQLSTATE[«23000|42S02»]',
  'keyNotFound(CodingKeys(stringValue: "«total|email»", intValue: nil), Context(codingPath: []))',
  '  + Exception Group Traceback (most recent call last):\n  |   File "/a.py", line 1, in a\n  | ExceptionGroup: x (1 sub-exception)\n  +-+---------------- 1 ----------------\n    | «ValueError|KeyError»: 1',
  'Process exited with code «1|137»',
  'run failed\n«the disk is full|no such customer»',
  '«NoSuchMethodError|NoSuchElementException»: none',
  'TypeError: db.«getUserById|getOrderById» is not a function',
  'Error: GET /rates -> «404|502»',
  'Error: mail failed («401|429»)',
  "Error: query failed\n    at a (/a.js:1:1) {\n  code: '«P2002|P2025»'\n}",
  "Error: unknown column '«total|email»'",
  "/a.rb:1:in `/': divided by 0 (ZeroDivisionError)\n\tfrom /a.rb:1:in `«mean|share»'",
  traceback('read', "ModuleNotFoundError: No module named '«boto3|psycopg2»'"),
  traceback('read', 'ValidationError: 1 validation error for Order\n«email|total»\n  Required'),
  'Error: missing variable «S3_BUCKET|AUTH0_DOMAIN»',
  'Error: rejected {"error":"«expired|declined»"}',
])('two causes: %j', (text) => {
  const [one, other] = bothOf(text);
  expect(keyOf(one)).not.toBe(keyOf(other));
});

test.each([
  ['[2027-01-07T03:00:00Z] run failed\nTypeError: x\n    at a (/a.js:1:1)', 'TypeError: x'],
  ['/a.js:2\n  throw e;\n  ^\n\nError: boom\n    at a (/a.js:2:3)\n\nNode.js v20', 'Error: boom'],
  [bothOf(traceback('read', "KeyError: 'id'"))[0], "KeyError: 'id'"],
  ['in main\n  File "/a.py", line 3, in read\n    go()\nKeyError: 1', 'KeyError: 1'],
  [
    'java.lang.RuntimeException: failed\n\tat A.b(A.java:1)\nCaused by: java.io.IOException: full',
    'java.io.IOException: full',
  ],
  ["/a.js:2\nthrow 'no ' + what\n^\nno stock\n\nNode.js v20", 'no stock'],
  ['Unhandled exception:\nBad state: none\n#0      a (file:///a.dart:1:1)', 'Bad state: none'],
  ["/a.rb:1:in `/': divided by 0 (ZeroDivisionError)", 'ZeroDivisionError: divided by 0'],
  ['starting\n2027-01-07 03:00:00 could not reach the bank\nbye', 'could not reach the bank'],
  [zodError('email'), 'ZodError: user.email: Required'],
  [
    pydanticError('Field required'),
    'ValidationError: 1 validation error for Cart total: Field required',
  ],
  ['try 1 failed\nExecution timed out.', 'Execution timed out.'],
  [
    '{"level":50,"msg":"charge failed","err":{"message":"card declined"}}',
    'charge failed: card declined',
  ],
  [
    `${traceback('read', "KeyError: 'due'")}\n\nThe above exception was the direct cause of the following exception:\n\n${traceback('main', 'RuntimeError: sync failed')}`,
    "RuntimeError: sync failed (KeyError: 'due')",
  ],
  ['{"msg":"sync failed","err":"refused","status":503}', 'sync failed: refused: 503'],
])('the headline of %j is %j', (errors, headline) => {
  expect(headlineOf(errors)).toBe(headline);
});

test('a headline leaves out the error code that Appwrite appends', () => {
  expect(headlineOf('Executor gone\\nError Code: 500')).toBe('Executor gone');
});

test('runs with no output have no headline, and group by their HTTP code', () => {
  expect(headlineOf(' \n')).toBe('');
  expect(keyOf(' \n')).toBe(keyOf(''));
  expect(readCause({ errors: '', httpCode: 502 }).key).not.toBe(keyOf(''));
});

test('timeouts that differ only in milliseconds are one cause', () => {
  const keys = [900012, 900047, 900103].map(
    (ms) => readCause({ errors: `Operation timed out after ${ms} milliseconds`, httpCode: 0 }).key,
  );
  expect(new Set(keys).size).toBe(1);
});

test('the cause is found at either end of a megabyte of output', () => {
  const error = 'TypeError: x\n    at a (/a.js:1:1)\n';
  const chatter = 'read row 12\n'.repeat(90_000);
  expect(keyOf(error + chatter)).toBe(keyOf(error));
  expect(keyOf(chatter + error)).toBe(keyOf(error));
});

test('any output gives a short key, and a headline unless it is blank', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom(
      '\n',
      '    at ',
      'Error: ',
      'Traceback (',
      '#0 ',
      'Caused by: ',
      '"',
      '#<A',
      'a.',
    ),
  );
  const output = fc
    .tuple(fc.array(piece), fc.constantFrom(1, 1, 1, 5000))
    .map(([pieces, times]) => pieces.join('').repeat(times));
  fc.assert(
    fc.property(output, (errors) => {
      expect(keyOf(errors).length).toBeLessThan(2500);
      expect(headlineOf(errors) === '').toBe(errors.trim() === '');
    }),
    { seed: 1, numRuns: 300 },
  );
});

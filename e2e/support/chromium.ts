import which from 'which';

export const PHONE = { width: 390, height: 844 };

const executablePath =
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM to its executable.');

export const launchOptions = { executablePath, args: ['--disable-quic'] };

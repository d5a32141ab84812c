import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export const BROWSER_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    // The browser can resolve no host name, so it reaches only the preview server.
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    // Chromium would start two renderer processes for the address bar of each test's window.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  ],
};

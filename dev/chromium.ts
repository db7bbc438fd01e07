import { existsSync } from 'node:fs';
import path from 'node:path';

// This list replaces Playwright's own, so it repeats the entries that stop
// background requests. The address bar's pages cost a CPU second per context.
const DISABLED_FEATURES = [
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => path.join(directory, name))
    );
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  return executablePath;
}

export function getChromiumLaunchOptions() {
  // SwiftShader gives the map WebGL on a machine without a GPU.
  return {
    executablePath: findChromium(),
    args: [
      '--enable-unsafe-swiftshader',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  };
}

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'fr-FR',
  timezoneId: 'Europe/Paris',
};

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { giveUp } from '../../dev/services/give-up';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

export function chromiumLaunchOptions() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap(folder =>
        NAMES.map(name => join(folder, name)),
      );
  return {
    executablePath:
      candidates.find(existsSync) ??
      giveUp(
        'Cannot find Chromium. Install it on PATH, or set CHROMIUM_PATH to its program file.',
      ),
    args: ['--disable-gpu', '--disable-quic'],
  };
}

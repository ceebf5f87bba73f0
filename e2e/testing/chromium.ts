import { execSync } from 'node:child_process';

const findOnPath = () =>
  execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
  )
    .toString()
    .trim();

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  // Gives the map WebGL on a machine with no GPU.
  args: ['--enable-unsafe-swiftshader'],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
};

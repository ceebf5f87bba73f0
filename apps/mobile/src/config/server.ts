// Babel writes this value into the bundle; see babel.config.js.
declare const process: { env: { SERVER_URL?: string } };

export const defaultServerUrl: string =
  process.env.SERVER_URL ?? 'http://localhost:3000';

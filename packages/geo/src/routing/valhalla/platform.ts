const supportedPlatforms = ['linux/x64', 'linux/arm64', 'darwin/arm64'];

/** Valhalla's package holds binaries for a few platforms only. */
export function assertSupportedPlatform(
  platform = `${process.platform}/${process.arch}`,
): void {
  if (supportedPlatforms.includes(platform)) return;
  const remedy = platform.startsWith('win32') ? 'WSL' : 'a Linux container';
  throw new Error(
    `Routing runs on Linux (x64 or arm64) and Apple silicon, not on ${platform}. Run cargo-ride in ${remedy}.`,
  );
}

import type { Region } from './region';
import { RegionError } from './region-error';
import { type Manifest, RegionFolder } from './store/region-folder';

/** `fault` says why a region cannot be served. */
export async function listRegions(
  regionsDir: string,
): Promise<(Manifest & { fault?: string })[]> {
  const folders = await RegionFolder.allIn(regionsDir);
  return Promise.all(
    folders.map(async folder => {
      const manifest = await folder.readManifest();
      return { ...manifest, fault: await folder.faultOf(manifest) };
    }),
  );
}

export async function loadRegions(regionsDir: string): Promise<Region[]> {
  const folders = await RegionFolder.allIn(regionsDir);
  return Promise.all(folders.map(folder => folder.load()));
}

export async function removeRegion(
  regionsDir: string,
  name: string,
): Promise<void> {
  const folder = RegionFolder.named(regionsDir, name);
  if (!folder.isBuilt())
    throw new RegionError(`There is no region named "${name}".`);
  await folder.remove();
}

import {
  ensureRegion,
  listRegions,
  loadRegions,
  type Region,
} from '@cargo-ride/geo/region';
import { Command } from 'commander';
import { createGeography } from '../../app/geography';
import { createModules } from '../../app/modules';
import { startServer } from '../../app/start-server';
import type { Core } from '../../core/core';
import { requireMode } from '../../core/db/mode';
import { withRegionsLock } from '../../core/folder-lock';
import { readSettings, type Settings } from '../../core/settings';
import { webhookCodeSender } from '../../modules/auth/code-sender';
import { listServedCities } from '../../modules/cities/city-directory';
import { createPayPal } from '../../modules/payments/paypal/paypal';
import { hostOption, runServer } from '../run-server';

function readServeSettings(): Settings & { smsWebhookUrl: string } {
  const settings = readSettings();
  const { databaseUrl, smsWebhookUrl } = settings;
  if (databaseUrl && smsWebhookUrl) return { ...settings, smsWebhookUrl };
  const lines = [
    'serve needs these settings:',
    !databaseUrl && 'DATABASE_URL, the address of a PostgreSQL database',
    !smsWebhookUrl &&
      'SMS_WEBHOOK_URL, which is POSTed {phone, text} to send a sign-in code',
  ];
  throw new Error(lines.filter(Boolean).join('\n  '));
}

/** After an upgrade, or damage. If that fails, loading the region names the cure. */
async function rebuildUnfitRegions({ settings, log }: Core): Promise<void> {
  const { regionsDir } = settings;
  for (const { name, source, fault } of await listRegions(regionsDir)) {
    if (!fault) continue;
    log.warn({ region: name }, 'Building a region again');
    await withRegionsLock(regionsDir, () =>
      ensureRegion({ source, regionsDir }),
    ).catch(err =>
      log.error({ err, region: name }, 'Could not build the region'),
    );
  }
}

/** A service may start empty, but no instance may offer cities that it has no map for. */
async function loadServedRegions({
  db,
  settings,
  log,
}: Core): Promise<Region[]> {
  const regions = await loadRegions(settings.regionsDir);
  const cities = await listServedCities(db);
  if (cities.length === 0) {
    log.warn(
      'No city is served. See `cargo-ride region` and `cargo-ride city`.',
    );
  } else if (regions.length === 0) {
    throw new Error(
      `${settings.regionsDir} holds no region. Check DATA_DIR, or run \`cargo-ride region add\`.`,
    );
  }
  return regions;
}

async function serve({ host }: { host: string }): Promise<void> {
  const settings = readServeSettings();
  await runServer(settings, async core => {
    await requireMode(core.db, 'serve');
    await rebuildUnfitRegions(core);
    const modules = createModules(core, {
      ...(await createGeography(await loadServedRegions(core))),
      codeSender: webhookCodeSender(settings.smsWebhookUrl),
      processor: createPayPal(settings),
      demo: null,
    });
    const server = await startServer(core, modules, host);
    core.log.info({ url: server.url }, 'Serving');
    return server;
  });
}

export const serveCommand = (): Command =>
  new Command('serve')
    .description('run the real service; needs DATABASE_URL and SMS_WEBHOOK_URL')
    .addOption(hostOption())
    .action(serve);

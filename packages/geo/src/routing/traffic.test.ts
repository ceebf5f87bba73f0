import { expect, test } from 'vitest';
import { sketchedRegion } from './testing/trips';

const road = { highway: 'secondary', maxspeed: '36' };
const lights = { highway: 'traffic_signals' };

async function secondsOn(
  map: Parameters<typeof sketchedRegion>[0],
  to: string,
) {
  const { trip } = await sketchedRegion(map);
  return (await trip('500,110', to)).van.durationS;
}

const straight = { '0,100 990,100 1010,100 1300,100 2000,100': road };

test('an open road is driven at its limit', async () => {
  expect(await secondsOn(straight, '1500,110')).toBe(100);
});

test("each junction's lights are waited at once, and those of other roads never", async () => {
  const lit = {
    ...straight,
    '990,100': lights,
    '1010,100': lights,
    '1300,100': lights,
    '1200,105': lights,
  };
  expect(await secondsOn(lit, '1500,110')).toBe(130);
});

test('a turn takes time, and more on a map that has no lights', async () => {
  const junction = { ...straight, '1010,100 1010,1000': road };
  const withLights = await secondsOn(
    { ...junction, '0,100': lights },
    '1020,590',
  );

  expect(withLights).toBeGreaterThan(130);
  expect(await secondsOn(junction, '1020,590')).toBeGreaterThan(withLights);
});

test('a track is driven faster than it is walked', async () => {
  const track = { '0,100 2000,100': { highway: 'track' } };
  expect(await secondsOn(track, '1500,110')).toBe(180);
});

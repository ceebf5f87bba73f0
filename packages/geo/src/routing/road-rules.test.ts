import { describe, expect, test } from 'vitest';
import { createRouter } from '.';
import { sketchedRegion, tripOn, truck } from './testing/trips';

const street = { highway: 'residential' };
const coast = { natural: 'coastline' };

/** A town of two blocks, 1 km wide, whose south street runs along y = 100. */
const town = {
  '0,100 500,100 1000,100': { ...street, name: 'Rantatie' },
  '0,600 500,600 1000,600': street,
  '0,100 0,600': street,
  '500,100 500,600': street,
  '1000,100 1000,600': street,
};

const metres = (distanceM: number) => ({
  distanceM: expect.closeTo(distanceM, -1.5),
});

test.each([
  [{ maxweight: '3' }, [1000, 2000, 2000]],
  [{ maxweight: '3.5' }, [1000, 1000, 2000]],
  [{ maxheight: '2.6' }, [1000, 1000, 2000]],
  [{ maxheight: '3.4' }, [1000, 1000, 1000]],
  [{ maxlength: '6' }, [1000, 1000, 2000]],
  [{ maxlength: '5' }, [1000, 2000, 2000]],
  [{ maxwidth: '2' }, [1000, 2000, 2000]],
  [{ maxwidth: '1.8' }, [2000, 2000, 2000]],
  [{ maxweightrating: '3' }, [1000, 2000, 2000]],
  [{ 'maxweightrating:hgv': '3.5' }, [1000, 1000, 2000]],
  [{ goods: 'no' }, [2000, 2000, 2000]],
  [{ goods: 'destination' }, [2000, 2000, 2000]],
  [{ 'motor_vehicle:conditional': 'no @ (07:00-09:00)' }, [1000, 1000, 1000]],
  [
    { motor_vehicle: 'no', 'motor_vehicle:conditional': 'yes @ (05:00-11:00)' },
    [2000, 2000, 2000],
  ],
  [{ hgv: 'no' }, [1000, 1000, 2000]],
  [{ hgv: 'destination' }, [1000, 1000, 2000]],
  [{ motor_vehicle: 'no' }, [2000, 2000, 2000]],
])('a short cut with %j gives routes of %j m', async (limit, lengths) => {
  const { trip } = await sketchedRegion({
    ...town,
    '1000,100 1200,100': { ...street, ...limit },
    '1200,100 1500,100 2000,100': street,
    '1000,600 1500,600 1500,100': street,
  });

  expect(Object.values(await trip('800,90', '1800,90'))).toMatchObject(
    lengths.map(metres),
  );
});

test.each([
  [{ goods: 'destination' }, { van: metres(2000), truck: metres(2000) }],
  [{ maxweightrating: '3.5' }, { van: metres(2000), truck: null }],
  [{ goods: 'no' }, { refused: 'between' }],
])('the only road there has %j', async (sign, outcome) => {
  const { trip } = await sketchedRegion({
    ...town,
    '1000,100 1200,100': { ...street, ...sign },
    '1200,100 2500,100': street,
  });

  expect(await trip('0,90', '2000,90')).toMatchObject(outcome);
});

test('one barred road after another is driven round', async () => {
  const barred = { ...street, goods: 'no' };
  const { trip } = await sketchedRegion({
    '-500,0 0,0': street,
    '0,0 0,100 0,200 0,500': street,
    '0,0 500,0': barred,
    '0,100 500,100': barred,
    '0,200 500,200': barred,
    '0,500 500,500': street,
    '500,0 500,100 500,200 500,500': street,
    '500,0 1000,0': street,
  });

  expect((await trip('-250,-10', '750,-10')).van).toMatchObject(metres(2000));
});

describe('a vehicle stops', () => {
  test('in the street when it does not fit in the yard', async () => {
    const { trip, router, door } = await sketchedRegion({
      ...town,
      '1000,100 1020,100': {
        highway: 'service',
        tunnel: 'building_passage',
        access: 'private',
        maxheight: '2.2',
      },
      '1020,100 1120,100': { highway: 'service' },
    });

    expect(await trip('0,90', '1100,95')).toMatchObject({
      smallVan: metres(1100),
      truck: { ...metres(1000), routeKind: 'road' },
    });
    expect(
      await router.routeApproach(door('1100,95'), door('0,90'), truck),
    ).toMatchObject(metres(1000));
  });

  test.each(['trunk', 'primary_link'])(
    'in a street rather than on a nearer %s',
    async highway => {
      const { trip } = await sketchedRegion({
        ...town,
        '0,100 0,0 1000,0 1000,100': { highway },
      });

      expect((await trip('600,110', '800,10')).van).toMatchObject(metres(200));
    },
  );

  test('only where it can both arrive and leave', async () => {
    const oneWay = { ...street, oneway: 'yes', name: 'Rantatie' };
    const { trip } = await sketchedRegion({
      ...town,
      '-300,100 0,100': oneWay,
      '1000,100 1300,100': oneWay,
    });

    expect((await trip('1100,90', '-100,90', 'Rantatie')).van).toMatchObject(
      metres(1000),
    );
  });

  test('within 150 m of a door to reach it, and within 5 km to estimate the rest', async () => {
    const { trip } = await sketchedRegion(town);
    const from = '0,610';

    expect((await trip(from, '800,745')).van).toMatchObject({
      routeKind: 'road',
      ...metres(800),
    });
    expect((await trip(from, '800,755')).van).toMatchObject({
      routeKind: 'estimated',
      ...metres(1017),
    });
    expect((await trip(from, '800,5550')).van).toMatchObject(metres(7735));
    expect(await trip(from, '800,5650')).toEqual({ refused: 'dropoff' });
  });
});

describe('water', () => {
  const seaside = { ...town, '-2000,50 3000,50': coast };
  const priced = { van: { distanceM: expect.any(Number) } };
  const refused = { refused: 'dropoff' };

  test('off a clipped coastline holds piers, and then open sea', async () => {
    const { trip } = await sketchedRegion(seaside);

    expect(await trip('0,110', '800,-10')).toMatchObject(priced);
    expect(await trip('0,110', '800,-70')).toEqual(refused);
  });

  test('cuts off an island however near, and its jetty', async () => {
    const { trip } = await sketchedRegion({
      ...seaside,
      '700,30 700,-100 900,-100 900,30 700,30': coast,
    });

    expect(await trip('0,110', '800,20')).toEqual(refused);
    expect(await trip('0,110', '800,33')).toEqual(refused);
    expect(await trip('0,110', '800,47')).toMatchObject(priced);
  });

  test.each([
    [10, priced],
    [60, refused],
  ])(
    '%i m from bank to bank is a ditch or a river',
    async (widthM, outcome) => {
      const farBank = 80 - widthM;
      const { trip } = await sketchedRegion({
        ...town,
        [`-2000,80 3000,80 3000,${farBank} -2000,${farBank} -2000,80`]: {
          natural: 'water',
        },
      });

      expect(await trip('0,110', '800,0')).toMatchObject(outcome);
    },
  );

  test("sends the vehicle over the bridge, to a further road on the door's bank", async () => {
    const { trip } = await sketchedRegion({
      ...town,
      '-2000,80 3000,80 3000,60 -2000,60 -2000,80': { natural: 'water' },
      '500,100 500,40': { ...street, bridge: 'yes' },
      '500,40 500,-90 1000,-90': street,
    });

    expect((await trip('0,90', '800,50')).van).toMatchObject(metres(990));
  });

  test.each([
    [{}, priced],
    [{ access: 'private' }, { refused: 'between' }],
  ])(
    'is passed by a tunnel with %j only if it is public',
    async (access, outcome) => {
      const { trip } = await sketchedRegion({
        ...seaside,
        '500,100 500,-1000': { highway: 'service', tunnel: 'yes', ...access },
        '500,-1000 800,-1000': street,
      });

      expect(await trip('0,110', '700,-1010')).toMatchObject(outcome);
    },
  );
});

test('of overlapping regions, the one that reaches the doors routes the trip', async () => {
  const { region: coarse } = await sketchedRegion({
    ...town,
    '0,600 0,900': street,
    '500,600 500,900': street,
  });
  const { region: fine, door } = await sketchedRegion({
    ...town,
    '1000,100 2000,100': street,
  });
  const { van } = await tripOn(
    await createRouter([coarse, fine]),
    door('0,90'),
    door('1900,90'),
  );

  expect(van).toMatchObject({ routeKind: 'road', ...metres(1900) });
});

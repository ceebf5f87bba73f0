import { endpoints, type Job } from '@cargo-ride/contract';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { askForLocation } from '../../../../core/device/location-permission';
import {
  keepOfflineCacheSaved,
  restoreOfflineCache,
} from '../../../../core/query/offline-cache';
import { queryClient } from '../../../../core/query/query-client';
import { renderWithProviders } from '../../../../testing/render';
import {
  noAnswer,
  refusal,
  signInAs,
  standInServer,
} from '../../../../testing/stand-in-server';
import { anOperator, secondsFromNow } from '../../../orders/testing/an-order';
import { aDemoService } from '../../../payments/testing/a-service';
import {
  DriverApp,
  gpsReads,
  hearOfChange,
  idle,
  job,
  press,
  serve,
  startApp,
  wait,
} from '../../testing/driver-app';

jest.mock('../../../../core/device/location-permission');

const loaded: Job = {
  ...job,
  status: 'picked_up',
  nextSteps: ['delivered'],
  reportable: ['nobody_there'],
};
const stepsSent = () =>
  standInServer.callsTo(endpoints.takeJobStep).map(({ body }) => body);
const expectText = (text: string | RegExp) =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

beforeEach(async () => {
  await signInAs({ roles: ['customer', 'driver'] });
  jest.mocked(askForLocation).mockResolvedValue(true);
  jest.useFakeTimers();
});

it('takes one step for a double tap', async () => {
  standInServer.on(endpoints.takeJobStep, () => ({ ...idle, job: loaded }));
  await startApp({
    job: { ...job, status: 'arrived', nextSteps: ['picked_up'] },
  });
  await wait(1);

  serve({ job: loaded });
  fireEvent.press(screen.getByRole('button', { name: 'Picked up' }));
  await wait(0.5);
  fireEvent.press(screen.getByRole('button', { name: 'Delivered' }));
  await wait(1);

  expect(stepsSent()).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Delivered' })).toBeEnabled();
});

it.each([
  [undefined, /cannot find your position/],
  [2000, /only approximate/],
  [10, /Drive closer/],
])(
  'names the true cause of a refused arrival, with an accuracy of %s m',
  async (accuracy, cause) => {
    standInServer.fail(endpoints.takeJobStep, refusal('too_far_from_pickup'));
    await startApp({ job });
    if (accuracy) gpsReads({ accuracy });
    await press('Arrived');

    expectText(cause);
    expect(screen.queryAllByText(/Drive closer/)).toHaveLength(
      accuracy === 10 ? 1 : 0,
    );
  },
);

it('delivers from afar only after a second, different tap', async () => {
  standInServer.on(endpoints.takeJobStep, ({ body }) => {
    if (!body.confirmed) throw refusal('too_far_from_dropoff');
    return idle;
  });
  await startApp({ job: loaded });
  await press('Delivered');
  await press('The goods are handed over');

  expect(stepsSent()).toEqual([
    { step: 'delivered' },
    { step: 'delivered', confirmed: true },
  ]);
});

it.each([
  ['done', null, /Job done/],
  ['not done', loaded, /No answer came/],
])(
  'after a lost reply to Delivered, finds the job %s',
  async (_, after, told) => {
    standInServer.fail(endpoints.takeJobStep, noAnswer());
    await startApp({ job: loaded });
    serve({ job: after });
    await press('Delivered');

    expectText(told);
  },
);

it('reports that nobody is there, and dials support', async () => {
  const reported = { ...loaded, problem: 'nobody_there' } as const;
  standInServer.on(endpoints.reportProblem, () => ({ ...idle, job: reported }));
  await startApp(
    { job: loaded },
    aDemoService({ demo: null, operator: anOperator }),
  );
  serve({ job: reported });
  await press('Report a problem');
  await press('Nobody is there');
  await press('Call support: +358 9 1234567');

  expect(standInServer.callsTo(endpoints.reportProblem)).toMatchObject([
    { body: { kind: 'nobody_there' } },
  ]);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+35891234567');
});

it.each([
  ['went through', false, /^Reported/],
  ['did not', true, /try again/i],
])(
  'after a lost reply, finds that a report of unpaid cash %s',
  async (_, isStillOpen, told) => {
    // Reported once already, with the goods aboard.
    const unpaid: Job = {
      ...job,
      status: 'delivered',
      nextSteps: ['cash_received'],
      problem: 'no_cash',
      reportable: ['no_cash'],
    };
    standInServer.fail(endpoints.reportProblem, noAnswer());
    await startApp({ job: unpaid });
    serve({ job: isStillOpen ? unpaid : null });
    await press('Report a problem');
    await press('Nobody pays');

    expectText(told);
  },
);

it('shows the door, town, contact and an approximate pin, and says when they change', async () => {
  const dropoff = {
    ...job.dropoff,
    town: 'Lahti',
    precision: 'interpolated',
    entrance: { kind: 'staircase', ref: 'B' },
    contactName: 'Aino',
    contactPhone: '+358401234567',
  } as const;
  await startApp({ job: { ...job, dropoff } });
  for (const text of [
    'Siilitie 9, Lahti',
    /Door B/,
    /Aino/,
    /pin is approximate/,
  ])
    expectText(text);
  await press('Call +358 40 1234567');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+358401234567');

  serve({
    job: {
      ...job,
      dropoff: {
        ...dropoff,
        note: 'Code 1379',
        correctedAt: secondsFromNow(0),
      },
    },
  });
  await hearOfChange();
  expectText(/Code 1379/);
  expect(screen.getAllByText(/customer changed the drop-off/)).toHaveLength(2);
});

it('shows the wait and its charge', async () => {
  const waiting = {
    since: secondsFromNow(-14 * 60),
    until: secondsFromNow(300),
  };
  await startApp({
    job: { ...job, status: 'arrived', nextSteps: ['picked_up'], waiting },
  });
  expectText(/^Waiting 14:0\d$/);
  expectText('€0.80');
});

it('asks for the whole sum in cash, earlier debts included', async () => {
  await startApp({
    job: {
      ...job,
      status: 'delivered',
      paymentType: 'cash',
      cashToCollect: 2700,
      nextSteps: ['cash_received'],
    },
  });
  expectText('Collect €27.00 in cash');
  expectText('Fare €19.00, and €8.00 owed from earlier');
});

it('shows the job as last known after a restart without a connection', async () => {
  const stopSaving = keepOfflineCacheSaved();
  await startApp({ job });
  stopSaving();
  cleanup();
  queryClient.clear();

  await restoreOfflineCache();
  standInServer.fail(endpoints.getDriverState, noAnswer());
  renderWithProviders(<DriverApp />);
  await wait(10);
  expectText('Bulevardi 12');
});

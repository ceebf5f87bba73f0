import {
  endpoints,
  silence,
  type ClassCode,
  type Fix,
  type JobStep,
  type NewOrder,
  type Order,
  type PaymentType,
  type Point,
  type ProblemKind,
  type QuoteRequest,
  type ServerEvents,
} from '@cargo-ride/contract';
import { sampleFacts } from '@cargo-ride/geo/sample/testing';
import { afterEach, expect, onTestFinished } from 'vitest';
import { drivers } from '../../../core/db/schema';
import {
  newPhone,
  useTestServer,
  type TestServer,
  type TestUser,
} from '../../../testing/test-server';
import { cityAt, listServedCities } from '../../cities/city-directory';
import { ledgerProcessor } from '../../payments/testing/ledger-processor';
import { enrolDriver } from './enrol-driver';

/** In the sample city that takes cash too. */
export const trip: QuoteRequest = sampleFacts.trips.lithuanian;

export const northOfPickup = (metres: number): Point => ({
  lat: trip.pickup.lat + metres / 111_195,
  lng: trip.pickup.lng,
});

export const refusal = (reason: string, status = 409) => ({ reason, status });

async function listen(user: TestUser) {
  const socket = await user.connect();
  const events: [string, unknown][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  onTestFinished(() => void socket.close());

  /** The payloads of an event so far. */
  async function heard<Event extends keyof ServerEvents>(event: Event) {
    // Any answer comes after all that the server sent before it.
    await socket.emitWithAck('offer:decline', { offerId: '' });
    return events
      .filter(([name]) => name === event)
      .map(([, payload]) => payload as Parameters<ServerEvents[Event]>[0]);
  }
  return { ...user, socket, heard };
}

interface OrderChoice {
  paymentType?: PaymentType;
  token?: string;
  stops?: QuoteRequest;
}

async function newCustomer(server: TestServer, phone?: string) {
  const user = await listen(await server.signIn({ phone }));

  /** The body of an order for a van, on a new quote. */
  async function draft({
    paymentType = 'card',
    token = 'test_card_ok',
    stops = trip,
  }: OrderChoice = {}): Promise<NewOrder> {
    const quote = await user.call(endpoints.createQuote, { body: stops });
    const { classId } = quote.options.find(it => it.classCode === 'van')!;
    if (paymentType === 'cash')
      return { quoteId: quote.id, classId, paymentType };
    const method = await user.call(endpoints.addPaymentMethod, {
      body: { type: paymentType, token },
    });
    return {
      quoteId: quote.id,
      classId,
      paymentType,
      paymentMethodId: method.id,
    };
  }
  const place = (body: NewOrder, idempotencyKey?: string) =>
    user.call(endpoints.createOrder, { body }, { idempotencyKey });

  return {
    ...user,
    draft,
    place,
    order: async (choice?: OrderChoice) => place(await draft(choice)),
    orders: async () => (await user.call(endpoints.listOrders)).orders,
    read: ({ id }: Order) => user.call(endpoints.getOrder, { params: { id } }),
    cancel: ({ id }: Order, acceptedFee = 0) =>
      user.call(endpoints.cancelOrder, {
        params: { id },
        body: { acceptedFee },
      }),
  };
}

async function newDriver(
  server: TestServer,
  { awayM = 100, classCode = 'van' as ClassCode } = {},
) {
  const city = cityAt(await listServedCities(server.db), trip.pickup)!;
  const phone = newPhone();
  await enrolDriver(
    server.core,
    phone,
    city.classes.find(({ code }) => code === classCode)!.id,
  );
  const user = await listen(await server.signIn({ phone }));
  const { socket } = user;
  const state = () => user.call(endpoints.getDriverState);
  const offer = async () => (await state()).offer;
  const answer =
    (event: 'offer:accept' | 'offer:decline') => async (offerId?: string) =>
      socket.emitWithAck(event, { offerId: offerId ?? (await offer())!.id });

  const report = ({ lat, lng }: Point, rest?: Partial<Fix>) =>
    socket.emitWithAck('driver:location', {
      lat,
      lng,
      heading: 90,
      speed: 8,
      ...rest,
    });
  const tap = ({ id }: Order, step: JobStep, confirmed?: boolean) =>
    user.call(endpoints.takeJobStep, {
      params: { id },
      body: { step, confirmed },
    });

  const driver = {
    ...user,
    state,
    offer,
    accept: answer('offer:accept'),
    decline: answer('offer:decline'),
    setOnline: (online: boolean) =>
      socket.emitWithAck('driver:online', { online }),
    report,
    tap,
    /** Goes to the step's stop first. */
    async step(order: Order, step: JobStep) {
      if (step === 'arrived') await report(trip.pickup);
      if (step === 'delivered') await report(order.dropoff);
      return tap(order, step);
    },
    /** Lets time pass at the pickup, without falling silent. */
    async stay(seconds: number) {
      for (let leftS = seconds; leftS > 0; leftS -= 240) {
        server.clock.advance(Math.min(leftS, 240));
        await report(trip.pickup);
      }
    },
    reportProblem: ({ id }: Order, kind: ProblemKind) =>
      user.call(endpoints.reportProblem, { params: { id }, body: { kind } }),
  };
  await driver.setOnline(true);
  await driver.report(northOfPickup(awayM));
  return driver;
}

/** A server with a bookkeeping processor, on which each test starts with no driver online and no order before pickup. */
export function useFleet() {
  const ledger = ledgerProcessor();
  const server = useTestServer({ services: { processor: ledger.processor } });

  async function wait(seconds: number) {
    server.clock.advance(seconds);
    await server.runJobs();
  }

  /** An accepted order, taken through `steps`. */
  async function job(steps: JobStep[] = [], choice?: OrderChoice) {
    const driver = await newDriver(server);
    const customer = await newCustomer(server);
    const order = await customer.order(choice);
    await driver.accept();
    for (const step of steps) await driver.step(order, step);
    return { customer, driver, order: await customer.read(order) };
  }

  afterEach(async () => {
    ledger.faults = {};
    await server.db.update(drivers).set({ online: false });
    await wait(silence.fatalS);
    ledger.holds.clear();
    expect(ledger.misuses.splice(0)).toEqual([]);
  });

  return {
    server,
    ledger,
    holds: () => [...ledger.holds.values()],
    wait,
    job,
    customer: (phone?: string) => newCustomer(server, phone),
    driver: (options?: Parameters<typeof newDriver>[1]) =>
      newDriver(server, options),
  };
}

export const untilDelivered: JobStep[] = ['arrived', 'picked_up', 'delivered'];

import {
  endpoints,
  silence,
  type Job,
  type Offer,
  type ProblemKind,
} from '@cargo-ride/contract';
import { race, trip, twice, type Stage, type Story } from './stage';
import { allowing, type StubbornClient } from './stubborn-client';
import { tickS } from './trial-clock';

/** Short enough to keep a fix fresh. */
const idleS = 30;

async function answerOffer(
  { clock, chance }: Stage,
  story: Story,
  driverId: string,
  { emit }: StubbornClient,
  offer: Offer,
) {
  const answer = { offerId: offer.id };
  const accept = () =>
    twice(() =>
      emit('offer:accept', answer).then(
        () => story.acceptedBy.add(driverId),
        allowing('offer_gone'),
      ),
    );

  if (story.plot === 'accept_at_timeout') {
    if (offer.expiresAt !== story.order.matchingEndsAt) return;
    await clock.until(
      Date.parse(offer.expiresAt) - chance.upTo(4 * tickS * 1000),
    );
    await race(chance, accept);
  } else if (story.plot === 'cancel_at_accept') {
    await race(chance, accept, story.cancel);
  } else {
    await (chance.upTo(1) < 0.2 ? emit('offer:decline', answer) : accept());
  }
}

/** Sends nothing until the customer gives up, free of charge, or the system does. */
async function vanish(stage: Stage, story: Story, { call }: StubbornClient) {
  story.hasTwisted = true;
  await stage.clock.sleep(silence.allowedS + 20);
  if (stage.chance.upTo(1) < 0.6) await story.cancel(0);
  await stage.clock.poll(
    async () => !(await call(endpoints.getDriverState)).job,
  );
}

async function advanceJob(
  stage: Stage,
  story: Story,
  client: StubbornClient,
  job: Job,
) {
  const { chance } = stage;
  const { plot } = story;
  const params = { id: job.id };
  const step = plot === 'driver_cancels' ? 'cancel' : job.nextSteps[0]!;
  const report = (kind: ProblemKind) =>
    twice(() =>
      client.call(endpoints.reportProblem, { params, body: { kind } }),
    );
  const takeStep = () =>
    twice(() =>
      client
        .call(endpoints.takeJobStep, {
          params,
          body: { step, confirmed: true },
        })
        .catch(allowing('wrong_order_status', 'too_far_from_pickup')),
    );

  if (
    plot === 'driver_vanishes' &&
    (step !== 'arrived' || chance.upTo(1) < 0.5)
  )
    return vanish(stage, story, client);
  if (plot === 'trouble_at_dropoff') {
    if (step === 'cash_received') return report('no_cash');
    if (step === 'delivered') await report('nobody_there');
  }
  if (step === 'cash_received') story.cashTaken = job.cashToCollect!;
  return plot === 'cancel_at_pickup' && step === 'picked_up'
    ? race(chance, takeStep, story.cancel)
    : takeStep();
}

/** Waits at the pickup, and takes whatever comes, until it signs out over an offer or a job. */
async function playShift(
  stage: Stage,
  driverId: string,
  client: StubbornClient,
) {
  await client.emit('driver:online', { online: true });
  while (!stage.isOver) {
    const offered = client.nextOffer();
    await client.emit('driver:location', {
      ...trip.pickup,
      heading: 0,
      speed: 0,
    });
    const { offer, job, online } = await client.call(endpoints.getDriverState);
    if (!online) await client.emit('driver:online', { online: true });
    const story = stage.stories.get(offer?.orderId ?? job?.id ?? '');
    const mayLeave = story?.plot === 'driver_signs_out' && !story.hasTwisted;
    if (mayLeave && stage.chance.upTo(1) < 0.5) {
      story.hasTwisted = true;
      return client.call(endpoints.signOut).catch(allowing('unauthenticated'));
    }
    if (story && offer)
      await answerOffer(stage, story, driverId, client, offer);
    else if (story && job) await advanceJob(stage, story, client, job);
    else if (!offer && !job)
      await Promise.race([offered, stage.clock.sleep(idleS)]);
    await stage.clock.sleep(stage.chance.upTo(8));
  }
}

export async function playDriver(
  stage: Stage,
  driverId: string,
  signIn: () => Promise<StubbornClient>,
) {
  while (!stage.isOver) {
    await playShift(stage, driverId, await signIn());
    if (!stage.isOver) await stage.clock.sleep(60);
  }
}

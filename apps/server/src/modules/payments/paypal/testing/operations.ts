import { sumBy } from 'es-toolkit';
import {
  centsOf,
  euros,
  newRef,
  Problem,
  showTransfer,
  type Approvable,
  type Books,
  type Json,
  type MockOrder,
  type Transfer,
} from './books';

/** What PayPal makes of a call that reaches it. */
export type Verdict = 'declined' | 'pending' | 'challenged';

interface Call {
  id: string;
  body: Json;
  verdict?: Verdict;
}

/** It returns a view, since a repeated call is answered with how things stand by then. */
type Act = (call: Call) => () => object | undefined;

function found<Value>(value: Value | undefined): Value {
  if (!value) throw new Problem(404, 'INVALID_RESOURCE_ID');
  return value;
}

const wayBackOf = (source: Json) => ({
  returnUrl: source?.experience_context?.return_url,
  cancelUrl: source?.experience_context?.cancel_url,
});

const sourceOf = ({ type, lastDigits }: Approvable) =>
  type === 'card'
    ? { card: { brand: 'VISA', last_digits: lastDigits, expiry: '2031-01' } }
    : { paypal: { payer_id: 'PAYER23456789' } };

const challengeOf = ({ challenge }: Approvable) =>
  challenge && {
    card: {
      authentication_result: {
        three_d_secure: { authentication_status: challenge },
      },
    },
  };

/** PayPal's calls by name, each with its method and path. */
export function createOperations(books: Books, siteUrl: () => string) {
  const { setups, vault, orders } = books;
  const orderWith = (has: (order: MockOrder) => boolean) =>
    found([...orders.values()].find(has));

  const linksOf = ({ id, status }: Approvable, rel: string) =>
    status === 'PAYER_ACTION_REQUIRED'
      ? [{ rel, href: `${siteUrl()}/approve/${id}` }]
      : [{ rel: 'self', href: siteUrl() }];

  const showSetup = (setup: Approvable) => () => ({
    id: setup.id,
    status: setup.status,
    links: linksOf(setup, 'approve'),
    payment_source: challengeOf(setup),
  });

  const listed = (transfers: Transfer[]) =>
    transfers.length > 0 ? transfers.map(showTransfer) : undefined;

  const showOrder = (order: MockOrder) => () => ({
    id: order.id,
    status: order.status,
    links: linksOf(order, 'payer-action'),
    payment_source: challengeOf(order),
    purchase_units: [
      {
        amount: euros(order.cents),
        payments: order.hold && {
          authorizations: listed([order.hold]),
          captures: listed(order.captures),
          refunds: listed(order.refunds),
        },
      },
    ],
  });

  function placeHold(order: MockOrder, verdict?: Verdict) {
    if (verdict === 'declined' || order.lastDigits === '0002')
      throw new Problem(422, 'INSTRUMENT_DECLINED');
    const status = verdict === 'pending' ? 'PENDING' : 'CREATED';
    order.status = 'COMPLETED';
    order.hold = { id: newRef(), status, cents: order.cents };
    books.announce(order, order.hold);
  }

  function move(order: MockOrder, list: Transfer[], { body, verdict }: Call) {
    if (verdict === 'declined') throw new Problem(422, 'TRANSACTION_REFUSED');
    const transfer = {
      id: newRef(),
      status: verdict === 'pending' ? 'PENDING' : 'COMPLETED',
      cents: centsOf(body.amount),
      invoiceId: body.invoice_id,
    };
    list.push(transfer);
    books.announce(order, transfer);
    return () => showTransfer(transfer);
  }

  function openHold(id: string) {
    const order = orderWith(({ hold }) => hold?.id === id);
    if (order.hold!.status !== 'CREATED')
      throw new Problem(422, `PREVIOUSLY_${order.hold!.status}`);
    return order;
  }

  return {
    begin: [
      'POST /v3/vault/setup-tokens',
      ({ body }) => {
        const { card, paypal } = body.payment_source;
        const setup: Approvable = {
          id: newRef(),
          type: card ? 'card' : 'paypal',
          status: card ? 'CREATED' : 'PAYER_ACTION_REQUIRED',
          ...wayBackOf(card ?? paypal),
        };
        setups.set(setup.id, setup);
        return showSetup(setup);
      },
    ],
    readSetup: [
      'GET /v3/vault/setup-tokens/:id',
      ({ id }) => showSetup(found(setups.get(id))),
    ],
    save: [
      'POST /v3/vault/payment-tokens',
      ({ body, verdict }) => {
        const setup = found(setups.get(body.payment_source.token.id));
        if (setup.status !== 'APPROVED' || verdict === 'declined')
          throw new Problem(422, 'SETUP_TOKEN_NOT_APPROVED');
        setup.status = 'VAULTED';
        const id = newRef();
        vault.set(id, setup);
        return () => ({ id, payment_source: sourceOf(setup) });
      },
    ],
    forget: [
      'DELETE /v3/vault/payment-tokens/:id',
      ({ id }) => (vault.delete(id), () => undefined),
    ],
    authorize: [
      'POST /v2/checkout/orders',
      ({ body, verdict }) => {
        const [{ amount, custom_id }] = body.purchase_units;
        const [type = 'apple_pay'] = Object.keys(body.payment_source ?? {});
        const source = body.payment_source?.[type];
        const method = source && vault.get(source.vault_id);
        if (source && method?.type !== type)
          throw new Problem(422, 'INVALID_VAULT_ID');
        const order: MockOrder = {
          id: newRef(),
          type: method?.type ?? 'apple_pay',
          status: source ? 'PAYER_ACTION_REQUIRED' : 'CREATED',
          lastDigits: method?.lastDigits,
          initiator: source?.stored_credential?.payment_initiator,
          ...wayBackOf(source),
          customId: custom_id,
          cents: centsOf(amount),
          captures: [],
          refunds: [],
        };
        if (source && verdict !== 'challenged') placeHold(order, verdict);
        orders.set(order.id, order);
        return showOrder(order);
      },
    ],
    read: [
      'GET /v2/checkout/orders/:id',
      ({ id }) => showOrder(found(orders.get(id))),
    ],
    authorizeApproved: [
      'POST /v2/checkout/orders/:id/authorize',
      ({ id, verdict }) => {
        const order = found(orders.get(id));
        if (order.hold) throw new Problem(422, 'ORDER_ALREADY_AUTHORIZED');
        if (order.status !== 'APPROVED' && order.challenge !== 'Y')
          throw new Problem(422, 'ORDER_NOT_APPROVED');
        placeHold(order, verdict);
        return showOrder(order);
      },
    ],
    capture: [
      'POST /v2/payments/authorizations/:id/capture',
      call => {
        const order = openHold(call.id);
        if (centsOf(call.body.amount) > order.cents)
          throw new Problem(422, 'MAX_CAPTURE_AMOUNT_EXCEEDED');
        const view = move(order, order.captures, call);
        if (call.body.final_capture) order.hold!.status = 'CAPTURED';
        return view;
      },
    ],
    release: [
      'POST /v2/payments/authorizations/:id/void',
      ({ id }) => {
        const hold = openHold(id).hold!;
        hold.status = 'VOIDED';
        return () => showTransfer(hold);
      },
    ],
    refund: [
      'POST /v2/payments/captures/:id/refund',
      call => {
        const order = orderWith(it => it.captures[0]?.id === call.id);
        const gone = sumBy(order.refunds, ({ status, cents }) =>
          status === 'FAILED' ? 0 : cents,
        );
        if (gone + centsOf(call.body.amount) > order.captures[0]!.cents)
          throw new Problem(422, 'REFUND_AMOUNT_EXCEEDED');
        return move(order, order.refunds, call);
      },
    ],
  } satisfies Record<string, [string, Act]>;
}
export type Operation = keyof ReturnType<typeof createOperations>;

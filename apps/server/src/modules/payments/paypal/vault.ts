import { randomUUID } from 'node:crypto';
import { payerPage } from '@cargo-ride/contract';
import { startCase } from 'es-toolkit';
import { z } from 'zod';
import { sha256 } from '../../../core/hash';
import {
  PaymentDeclined,
  type PaymentProcessor,
  type SavedMethod,
} from '../../../core/payment-processor';
import {
  asDecline,
  linksSchema,
  linkTo,
  unlessGone,
  type PayPalApi,
} from './api';
import {
  challengedCardSchema,
  challengeResultOf,
  walletExperience,
  wayBack,
} from './payer';

const cardSchema = challengedCardSchema.extend({
  brand: z.string().optional(),
  last_digits: z.string().optional(),
  expiry: z.string().optional(),
  verification_status: z.string().optional(),
});

/** A set-up token or a payment token. */
const tokenSchema = z.object({
  id: z.string(),
  status: z.string().optional(),
  links: linksSchema,
  payment_source: z
    .object({
      card: cardSchema.optional(),
      paypal: z.object({ payer_id: z.string().optional() }).optional(),
    })
    .default({}),
});

/** An order must say whether its vault id is a card's or a wallet's. */
export function splitRef(methodRef: string): { type: string; vaultId: string } {
  const [type = '', vaultId = ''] = methodRef.split(':');
  return { type, vaultId };
}

/** Without the details that tell one card or account from another, each counts as new. */
function describeMethod(
  type: string,
  { id, payment_source: { card, paypal } }: z.infer<typeof tokenSchema>,
): SavedMethod {
  const { brand = 'card', last_digits = '', expiry } = card ?? {};
  const label =
    type === 'card'
      ? `${startCase(brand.toLowerCase())} ${last_digits}`.trim()
      : 'PayPal';
  const mark = (last_digits ? expiry : paypal?.payer_id) ?? id;
  return {
    methodRef: `${type}:${id}`,
    label,
    fingerprint: sha256(`${label} ${mark}`),
  };
}

type Vault = Pick<
  PaymentProcessor,
  'beginSetup' | 'saveMethod' | 'forgetMethod'
>;

export const createVault = (api: PayPalApi, publicUrl: string): Vault => ({
  async beginSetup(type, lang) {
    const source =
      type === 'card'
        ? {
            verification_method: 'SCA_WHEN_REQUIRED',
            experience_context: wayBack(publicUrl, lang),
          }
        : {
            usage_type: 'MERCHANT',
            // Two customers who share an account must not share a token.
            permit_multiple_payment_tokens: true,
            experience_context: walletExperience(publicUrl, lang),
          };
    const { id: token, links } = tokenSchema.parse(
      await api.post(
        '/v3/vault/setup-tokens',
        { payment_source: { [type]: source } },
        randomUUID(),
      ),
    );
    const url =
      type === 'card'
        ? publicUrl + payerPage({ step: 'card', token, lang })
        : linkTo(links, 'approve', 'payer-action');
    if (!url) throw new Error('PayPal gave no page to approve at');
    return { token, url };
  },

  async saveMethod({ type, token }) {
    const { status, links, payment_source } = tokenSchema.parse(
      await api.get(`/v3/vault/setup-tokens/${token}`).catch(asDecline),
    );
    const { card } = payment_source;
    if (
      card?.verification_status === 'FAILED' ||
      challengeResultOf(card) === 'failed'
    )
      throw new PaymentDeclined('verification_failed');
    const awaitsPayer = status
      ? ['CREATED', 'PAYER_ACTION_REQUIRED'].includes(status)
      : linkTo(links, 'approve', 'payer-action');
    if (awaitsPayer) return null;
    const saved = await api
      .post(
        '/v3/vault/payment-tokens',
        { payment_source: { token: { id: token, type: 'SETUP_TOKEN' } } },
        `save-${token}`,
      )
      .catch(asDecline);
    return describeMethod(type, tokenSchema.parse(saved));
  },

  async forgetMethod(methodRef) {
    await api
      .delete(`/v3/vault/payment-tokens/${splitRef(methodRef).vaultId}`)
      .catch(unlessGone);
  },
});

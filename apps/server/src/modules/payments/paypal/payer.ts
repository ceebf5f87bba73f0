import { payerPage, type Language } from '@cargo-ride/contract';
import { z } from 'zod';

const locales: Record<Language, string> = {
  en: 'en-GB',
  fi: 'fi-FI',
  lt: 'lt-LT',
};

/** Where PayPal or the bank sends the payer afterwards. */
export const wayBack = (publicUrl: string, lang: Language): object => ({
  return_url: publicUrl + payerPage({ step: 'done', lang }),
  cancel_url: publicUrl + payerPage({ step: 'cancelled', lang }),
});

/** For PayPal's own pages. */
export const walletExperience = (
  publicUrl: string,
  language: Language,
): object => ({
  ...wayBack(publicUrl, language),
  locale: locales[language],
  shipping_preference: 'NO_SHIPPING',
});

const threeDSecureSchema = z.object({
  authentication_status: z.string().optional(),
});

export const challengedCardSchema = z.object({
  authentication_result: z
    .object({ three_d_secure: threeDSecureSchema.optional() })
    .optional(),
});

/** How the bank's 3-D Secure challenge ended, if it has. */
export function challengeResultOf(
  card?: z.infer<typeof challengedCardSchema>,
): 'passed' | 'failed' | undefined {
  const { authentication_status: status = '' } =
    card?.authentication_result?.three_d_secure ?? {};
  if (['Y', 'A'].includes(status)) return 'passed';
  return ['N', 'R', 'U'].includes(status) ? 'failed' : undefined;
}

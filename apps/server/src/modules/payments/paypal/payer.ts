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
  enrollment_status: z.string().optional(),
});

export const challengedCardSchema = z.object({
  authentication_result: z
    .object({
      liability_shift: z.string().optional(),
      three_d_secure: threeDSecureSchema.optional(),
    })
    .optional(),
});

/** How 3-D Secure ended, if it has. A card whose bank takes no part in it passes. */
export function challengeResultOf(
  card?: z.infer<typeof challengedCardSchema>,
): 'passed' | 'failed' | undefined {
  const { liability_shift, three_d_secure } = card?.authentication_result ?? {};
  const { authentication_status: status = '', enrollment_status = 'Y' } =
    three_d_secure ?? {};
  if (['N', 'R', 'U'].includes(status)) return 'failed';
  const hasPassed =
    ['Y', 'A'].includes(status) ||
    liability_shift === 'POSSIBLE' ||
    enrollment_status !== 'Y';
  return hasPassed ? 'passed' : undefined;
}

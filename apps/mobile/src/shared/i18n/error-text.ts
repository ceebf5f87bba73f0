import { reasonOf, type FailureReason } from '../../core/api/api-error';
import { i18n } from './i18n';

export const reasonText = (reason: FailureReason): string =>
  i18n.t(`refusals.${reason}`);

export const errorText = (error: unknown): string =>
  reasonText(reasonOf(error));

import { reasonOf } from '../../core/api/api-error';
import { i18n } from './i18n';

export const errorText = (error: unknown): string =>
  i18n.t(`refusals.${reasonOf(error)}`);

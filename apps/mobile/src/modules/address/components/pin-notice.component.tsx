import type { Place } from '@cargo-ride/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui';
import type { Pin } from '../hooks/use-pin.hook';
import { nameOf } from '../rules/address-text';
import type { Doubt } from '../rules/draft';

function explain(t: TFunction, doubt: Doubt, place: Place): string {
  const {
    label,
    houseNumber: number,
    between,
    nearestNumber: nearest,
    typedAddress: address,
  } = place;
  if (doubt !== 'inexact') return t(`address.doubt.${doubt}`);
  if (between)
    return t('address.doubt.between', {
      number,
      low: between[0],
      high: between[1],
    });
  if (nearest) return t('address.doubt.nearest', { number, nearest });
  if (address) return t('address.doubt.unmapped', { address, label });
  return t('address.doubt.wide', { label });
}

const guesses: Doubt[] = ['tie', 'partMatch'];

interface PinNoticeProps {
  pin: Pin;
  doubt?: Doubt;
  onSeeOthers: () => void;
}

/** Says why the pin needs a look, or what moving it did. */
export function PinNotice({
  pin,
  doubt,
  onSeeOthers,
}: PinNoticeProps): ReactElement {
  const { t } = useTranslation();

  if (pin.replaced) {
    const address = nameOf(pin.replaced);
    return (
      <Notice
        tone="warning"
        text={t('address.details.relabelled', { address })}
        action={{
          label: t('address.details.keep', { address }),
          onPress: pin.keepAddress,
        }}
      />
    );
  }
  const seeOthers = {
    label: t('address.doubt.seeOthers'),
    onPress: onSeeOthers,
  };
  return doubt && !pin.isMoved ? (
    <Notice
      tone="warning"
      text={explain(t, doubt, pin.place)}
      action={guesses.includes(doubt) ? seeOthers : undefined}
    />
  ) : (
    <Notice tone="neutral" icon="move" text={t('address.details.howToMove')} />
  );
}

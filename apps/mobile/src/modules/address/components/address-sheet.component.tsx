import { maxLength, type Point } from '@cargo-ride/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Sheet, type SheetControl } from '../../../shared/ui';
import { usePlaceSearch } from '../hooks/use-place-search.hook';
import type { Choice } from '../rules/choice';
import { PlaceList } from './place-list.component';
import { SearchStatus } from './search-status.component';

interface AddressSheetProps extends SheetControl {
  near: Point;
  onPick: (stop: Choice) => void;
}

/** Finds an address outside a booking. */
export function AddressSheet({
  near,
  onPick,
  ...sheet
}: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = usePlaceSearch({ text, near }, []);
  return (
    <Sheet {...sheet} title={t('address.saved.changeAddress')}>
      <Field
        label={t('address.saved.address')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        autoComplete="off"
        maxLength={maxLength.query}
      />
      <PlaceList
        options={search.options}
        onPick={({ stop }) => {
          onPick(stop);
          setText('');
          sheet.onClose();
        }}
      />
      {!!text.trim() && <SearchStatus search={search} />}
    </Sheet>
  );
}

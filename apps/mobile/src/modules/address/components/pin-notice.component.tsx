import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/ui';
import type { StopEditor } from '../hooks/use-stop-editor.hook';
import { nameOf } from '../rules/address-text';
import { isAboutSearch } from '../rules/choice';
import { questionOf } from '../rules/wording';

interface PinNoticeProps {
  editor: StopEditor;
  onSeeOthers: () => void;
}

/** Says why the pin needs a look, or what moving it did. */
export function PinNotice({
  editor: { place, doubt, left, doors, keepAddress },
  onSeeOthers,
}: PinNoticeProps): ReactElement {
  const { t } = useTranslation();

  if (left) {
    const address = nameOf(left);
    return (
      <Notice
        tone="warning"
        text={t('address.details.relabelled', { address })}
        action={{
          label: t('address.details.keep', { address }),
          onPress: keepAddress,
        }}
      />
    );
  }
  const seeOthers = {
    label: t('address.doubt.seeOthers'),
    onPress: onSeeOthers,
  };
  return doubt ? (
    <Notice
      tone="warning"
      text={questionOf(t, place, doubt)}
      action={isAboutSearch(doubt) ? seeOthers : undefined}
    />
  ) : (
    <Notice
      tone="neutral"
      icon="move"
      text={t(
        doors.length > 0
          ? 'address.details.pickDoor'
          : 'address.details.howToMove',
      )}
    />
  );
}

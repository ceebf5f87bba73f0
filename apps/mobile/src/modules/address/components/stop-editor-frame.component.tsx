import type { Entrance } from '@cargo-ride/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type DoorPin } from '../../../shared/map';
import { createStyles } from '../../../shared/theme';
import {
  MapFrame,
  Notice,
  Row,
  Stack,
  Text,
  type IconName,
} from '../../../shared/ui';
import type { StopEditor } from '../hooks/use-stop-editor.hook';
import { joinParts, localityOf, nameOf } from '../rules/address-text';
import { isAboutSearch } from '../rules/choice';
import { isAtDoor } from '../rules/doors';
import { describeEntrance, questionOf } from '../rules/wording';
import { DetailsFields } from './details-fields.component';

const doorIcons: Record<Entrance['kind'], IconName> = {
  staircase: 'enter-outline',
  main: 'enter-outline',
  service: 'construct-outline',
  dock: 'cube-outline',
};

interface StopEditorFrameProps {
  editor: StopEditor;
  /** Stands above the address. */
  caption: string;
  /** Stands beside the address. */
  action: ReactNode;
  footer: ReactNode;
  onSeeOthers: () => void;
  /** Stand above the stop's own fields. */
  children: ReactNode;
}

/** A stop's pin on the map, above its address and fields. */
export function StopEditorFrame({
  editor,
  caption,
  action,
  footer,
  onSeeOthers,
  children,
}: StopEditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { place } = editor;
  const doors = editor.doors.map((door): DoorPin => ({
    ...door,
    label: describeEntrance(t, door),
    sign: door.kind === 'staircase' ? (door.ref ?? door.flats) : undefined,
    icon: doorIcons[door.kind],
    isChosen: isAtDoor(place, door),
    onPress: () => editor.pickDoor(door),
  }));
  return (
    <MapFrame
      map={
        <MapView
          camera={editor.camera}
          doors={doors}
          pin={{ point: place, onMove: editor.movePin }}
        />
      }
      onBack={navigation.goBack}
      footer={footer}
    >
      <Row style={styles.heading}>
        <Stack fill aria-live="polite">
          <Text variant="detail" color="textSecondary">
            {caption}
          </Text>
          <Text role="heading" variant="heading">
            {nameOf(place)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {joinParts([
              place.entrance && describeEntrance(t, place.entrance),
              localityOf(place),
            ])}
          </Text>
        </Stack>
        {action}
      </Row>
      <PinNotice editor={editor} onSeeOthers={onSeeOthers} />
      {children}
      <DetailsFields
        control={editor.form.control}
        onChangeUnit={editor.followUnit}
      />
    </MapFrame>
  );
}

/** Says why the pin needs a look, or what moving it did. */
function PinNotice({
  editor: { place, doubt, left, doors, keepAddress },
  onSeeOthers,
}: Pick<StopEditorFrameProps, 'editor' | 'onSeeOthers'>): ReactElement {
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

const useStyles = createStyles(({ space }) => ({
  heading: { marginRight: -space(2.5) },
}));

import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { MapView } from '../../../shared/map';
import { createStyles } from '../../../shared/theme';
import { MapFrame, Row, Stack, Text } from '../../../shared/ui';
import type { StopEditor } from '../hooks/use-stop-editor.hook';
import { localityOf, nameOf } from '../rules/address-text';
import { DetailsFields } from './details-fields.component';
import { PinNotice } from './pin-notice.component';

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
  const styles = useStyles();
  const navigation = useNavigation();
  const { place } = editor;
  return (
    <MapFrame
      map={
        <MapView
          camera={editor.camera}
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
            {localityOf(place)}
          </Text>
        </Stack>
        {action}
      </Row>
      <PinNotice editor={editor} onSeeOthers={onSeeOthers} />
      {children}
      <DetailsFields control={editor.form.control} />
    </MapFrame>
  );
}

const useStyles = createStyles(({ space }) => ({
  heading: { marginRight: -space(2.5) },
}));

import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../theme';
import { Row, Stack } from './layout.component';
import { Text } from './text.component';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface FieldProps extends Omit<InputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, where a mark or placeholder says the same. */
  labelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

// A sheet rises above the keyboard only for its own kind of input.
const SheetInput = BottomSheetTextInput as ComponentType<InputProps>;

export function Field({
  label,
  labelHidden,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? SheetInput : TextInput;
  return (
    <Stack gap={1}>
      {!labelHidden && (
        <Text variant="detail" weight="medium">
          {label}
        </Text>
      )}
      <Row
        gap={0}
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {leading && <Stack style={styles.leading}>{leading}</Stack>}
        <Input
          {...input}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      {!!error && (
        <Text role="alert" variant="detail" color="dangerText">
          {error}
        </Text>
      )}
      {!!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, fonts, radius, space }) => {
  const ring = (color: string) => ({
    borderColor: color,
    boxShadow: `inset 0 0 0 1px ${color}`,
  });
  return {
    box: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.field,
      backgroundColor: colors.page,
    },
    focused: { ...ring(colors.accent), backgroundColor: colors.card },
    invalid: ring(colors.danger),
    leading: { paddingLeft: space(3) },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: space(11.5),
      paddingHorizontal: space(3),
      paddingVertical: space(2.5),
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.text,
      // The box shows focus; a browser's own ring would double it.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: space(20), textAlignVertical: 'top' },
  };
});

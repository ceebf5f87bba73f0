import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles } from '../../../shared/theme';
import { Row, Stack, Text } from '../../../shared/ui';

const codeLength = 6;

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** A box for each digit, under one unseen input that takes typing, pasting and autofill. */
export function CodeField({
  label,
  value,
  error,
  onChange,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap={2}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: codeLength }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                focused && place === value.length && styles.next,
                !!error && styles.invalid,
              ]}
            >
              <Text variant="title" weight="semibold">
                {value[place]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={text =>
            onChange(text.replace(/\D/g, '').slice(0, codeLength))
          }
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="detail" color="dangerText">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  box: {
    flex: 1,
    minHeight: space(15),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  next: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  // iOS passes no taps to a view that is wholly transparent, and Safari zooms in on smaller text.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));

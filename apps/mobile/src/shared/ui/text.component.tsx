import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { createStyles, useTheme, type ColorRole, type Theme } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: 'title' | 'heading' | 'body' | 'detail' | 'caption';
  weight?: keyof Theme['fonts'];
  color?: ColorRole;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  centred,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fonts } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" variant="heading" {...props} />;
}

/** The small grey line beside what matters more. */
export function Hint(props: TextProps): ReactElement {
  return <Text variant="detail" color="textSecondary" {...props} />;
}

const useStyles = createStyles(({ fonts }) => ({
  text: { flexShrink: 1, fontFamily: fonts.regular },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
  centred: { textAlign: 'center' },
}));

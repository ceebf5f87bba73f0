import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, useTheme } from '../theme';

interface StackProps extends ViewProps {
  /** In steps of the spacing scale. */
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Stack({
  gap = 0,
  fill,
  style,
  ...props
}: StackProps): ReactElement {
  const { space } = useTheme();
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[gap > 0 && { gap: space(gap) }, fill && styles.fill, style]}
    />
  );
}

export function Row({
  gap = 2,
  spread,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      {...props}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

export function Card({ gap = 3, style, ...props }: StackProps): ReactElement {
  return <Stack {...props} gap={gap} style={[useStyles().card, style]} />;
}

/** For `ListRow`s, which bring their own spacing. */
export function ListCard(props: ViewProps): ReactElement {
  return <Card {...props} gap={0} style={useStyles().list} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  card: {
    padding: space(4),
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  list: { paddingVertical: space(1) },
  divider: { height: 1, backgroundColor: colors.border },
}));

import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ space }) => ({
  heading: { marginRight: -space(2.5) },
  pair: { alignItems: 'flex-start' },
  unit: { flexGrow: 2, flexBasis: space(28) },
  phone: { flexGrow: 3, flexBasis: space(44) },
}));

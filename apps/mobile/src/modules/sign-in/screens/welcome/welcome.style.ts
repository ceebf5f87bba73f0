import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ radius, space }) => ({
  logo: { width: space(16), height: space(16), borderRadius: radius.card },
  brand: { marginTop: space(6) },
  pitch: { marginVertical: space(3) },
}));

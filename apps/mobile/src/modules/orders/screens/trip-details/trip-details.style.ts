import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ radius, space }) => ({
  snapshot: {
    height: space(45),
    overflow: 'hidden',
    borderRadius: radius.card,
  },
}));

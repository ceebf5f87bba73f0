import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ space }) => ({
  list: { paddingVertical: space(1) },
}));

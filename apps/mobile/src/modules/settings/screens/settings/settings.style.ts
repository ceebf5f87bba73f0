import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ space }) => ({
  rows: { paddingVertical: space(1) },
}));

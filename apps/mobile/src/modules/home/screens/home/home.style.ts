import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ space }) => ({
  // Ends in the middle of a row, which shows that there are more.
  shortcuts: { maxHeight: space(54) },
}));

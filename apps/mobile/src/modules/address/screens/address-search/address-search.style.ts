import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ space }) => ({
  fields: { paddingLeft: space(5), paddingRight: space(1) },
  shortcuts: {
    paddingHorizontal: space(5),
    paddingVertical: space(2),
    columnGap: space(2),
  },
  list: {
    gap: space(3),
    paddingHorizontal: space(5),
    paddingTop: space(1),
    paddingBottom: space(5),
  },
}));

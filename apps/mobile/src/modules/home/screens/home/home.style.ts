import { createStyles } from '../../../../shared/theme';

export const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  pickup: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space(2),
    maxWidth: '100%',
    paddingHorizontal: space(3.5),
    paddingVertical: space(1),
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  whereTo: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: space(14),
    paddingHorizontal: space(3),
    paddingVertical: space(2),
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  // Ends in the middle of a row, which shows that there are more.
  shortcuts: { maxHeight: space(54) },
}));

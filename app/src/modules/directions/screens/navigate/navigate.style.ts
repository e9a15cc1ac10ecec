import { SPACE, themedStyles } from '../../../../shared/theme';

export const useStyles = themedStyles(colors => ({
  content: { flexGrow: 1 },
  map: { flex: 1, minHeight: 128 },
  summary: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    backgroundColor: colors.card,
  },
  summaryCard: { paddingBottom: 0 },
}));

import { RADIUS, SPACE, themedStyles } from '../../../../shared/theme';

export const useAlertsStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  stamp: { alignItems: 'flex-end', gap: SPACE.xs, maxWidth: '30%' },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));

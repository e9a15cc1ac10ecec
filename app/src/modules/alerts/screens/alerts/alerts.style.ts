import { RADIUS, SPACE, themedStyles } from '../../../../shared/theme';

export const useAlertsStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  line: { justifyContent: 'space-between' },
  time: { flexShrink: 0, alignSelf: 'flex-start' },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));

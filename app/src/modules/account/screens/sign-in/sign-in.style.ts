import { RADIUS, SPACE, themedStyles } from '../../../../shared/theme';

export const useSignInStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  form: {
    gap: SPACE.lg,
    paddingHorizontal: 20,
    paddingTop: SPACE.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));

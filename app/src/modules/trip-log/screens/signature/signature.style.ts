import { RADIUS, SIZE, SPACE, themedStyles } from '../../../../shared/theme';

export const useSignatureStyles = themedStyles(colors => ({
  paper: {
    maxHeight: 300,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  unsigned: { borderColor: colors.bad },
  guide: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.lg,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.paperLine,
    pointerEvents: 'none',
  },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
}));

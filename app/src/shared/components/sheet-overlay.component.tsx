import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Column } from './layout.component';
import { Text } from './text.component';

export const InSheetContext = createContext(false);

interface Props {
  title: string;
  children: ReactNode;
  onClose(): void;
  /** While it holds typed text or a call is under way, only its own buttons close it. */
  locked?: boolean;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  children,
  onClose,
  locked = false,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const rendered = useRef(true);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    rendered.current = true;
    return () => {
      rendered.current = false;
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      if (!locked) onClose();
      return true;
    }).remove;
  }, [locked, onClose]);

  // A tapped alert can open another screen, which the sheet must not cover.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={locked ? 'none' : 'close'}
        accessibilityLabel="Dismiss"
      />
    ),
    [locked],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + SPACE.sm}
      enablePanDownToClose={!locked}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // A sheet that is sliding away must not close the one that followed it.
      onDismiss={() => rendered.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InSheetContext value>
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            gap="md"
            style={[
              styles.content,
              { paddingBottom: Math.max(bottom, SPACE.lg) },
            ]}
          >
            <Text role="heading" type="heading">
              {title}
            </Text>
            {children}
          </Column>
        </InSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
  content: { paddingHorizontal: SPACE.lg },
}));

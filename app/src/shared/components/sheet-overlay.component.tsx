import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Column } from './layout.component';
import { TextInputContext } from './text-input.context';
import { Text } from './text.component';

const CLOSE_DURATION_MS = 200;
const SHEET_INPUT = { Input: BottomSheetTextInput };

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

/** Not a `BottomSheetModal`, whose providers would have to wrap the app and load at launch. */
export function SheetOverlay({
  title,
  children,
  onClose,
  locked = false,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const key = useId();
  const sheet = useRef<BottomSheet>(null);
  const isDismissed = useRef(false);

  useEffect(() => Keyboard.dismiss(), []);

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

  function handleClose(): void {
    // A sheet that is sliding away must not close the one that followed it.
    if (isDismissed.current) return;
    isDismissed.current = true;
    onClose();
  }

  function animateAndRemove(removePortal: () => void): void {
    if (isDismissed.current) return removePortal();
    isDismissed.current = true;
    sheet.current?.forceClose({ duration: CLOSE_DURATION_MS });
    // A timer, because `onClose` never fires for a sheet that has no layout yet.
    setTimeout(removePortal, CLOSE_DURATION_MS);
  }

  return (
    <Portal handleOnUnmount={animateAndRemove}>
      <GestureHandlerRootView key={key} style={StyleSheet.absoluteFill}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + SPACE.sm}
          enablePanDownToClose={!locked}
          keyboardBlurBehavior="restore"
          backdropComponent={backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={handleClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <TextInputContext value={SHEET_INPUT}>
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
            </TextInputContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Portal>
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

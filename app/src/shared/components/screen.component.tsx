import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../hooks/use-stack.hook';
import { SIZE, SPACE, themedStyles } from '../theme';
import { Row } from './layout.component';
import { RoundButton } from './round-button.component';
import { Text } from './text.component';

interface FrameProps {
  title: string;
  children: ReactNode;
  /** Stays at the bottom, under the thumb and above the keyboard. */
  actions?: ReactNode;
}

/** A title bar and an action bar, around content that does its own scrolling. */
export function ScreenFrame({
  title,
  children,
  actions,
}: FrameProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { goBack } = useStack();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Row style={page.titleBar}>
        <RoundButton icon="chevron-back" label="Back" onPress={goBack} />
        <Text
          role="heading"
          type="lead"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      </Row>
      {children}
      {actions && (
        <View
          style={[
            styles.actionBar,
            { paddingBottom: Math.max(bottom, SPACE.md) },
          ]}
        >
          {actions}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  scrollEnabled,
  ...frame
}: FrameProps & { scrollEnabled?: boolean }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          page.content,
          !frame.actions && { paddingBottom: SPACE.lg + bottom },
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export const page = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
  titleBar: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
});

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  title: { flex: 1, marginRight: SIZE.touch + SPACE.sm },
  actionBar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));

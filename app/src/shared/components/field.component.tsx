import { useContext, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../theme';
import { useFieldStyles } from './field.style';
import { Icon } from './icon.component';
import { TextInputContext } from './text-input.context';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

export interface FieldProps<Typed extends FieldValues, Clean> extends Omit<
  TextInputProps,
  'style' | 'onBlur'
> {
  control: Control<Typed, unknown, Clean>;
  name: Path<Typed>;
  label: string;
  hint?: string;
  /** Stands before the text, as a currency sign does. */
  prefix?: string;
  password?: boolean;
  style?: StyleProp<ViewStyle>;
  onBlur?(): void;
}

export function Field<Typed extends FieldValues, Clean>({
  control,
  name,
  label,
  hint,
  prefix,
  password,
  style,
  onBlur,
  ...input
}: FieldProps<Typed, Clean>): ReactNode {
  const styles = useFieldStyles();
  const colors = useColors();
  const {
    field: { ref, ...field },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { Input } = useContext(TextInputContext);
  const note = error?.message ?? hint;

  return (
    <View style={[styles.field, style]}>
      <Text type="caption" color="muted" aria-hidden>
        {label}
      </Text>
      <View
        style={[styles.box, focused && styles.focused, error && styles.invalid]}
      >
        {prefix && (
          <Text color="muted" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <Input
          ref={ref}
          aria-label={label}
          accessibilityHint={note}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
            onBlur?.();
          }}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            !!prefix && styles.afterPrefix,
          ]}
          {...(password && {
            secureTextEntry: !revealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...input}
        />
        {password && (
          <Touchable
            aria-label={revealed ? 'Hide' : 'Show'}
            accessibilityHint={label}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          >
            <Icon
              name={revealed ? 'eye-off-outline' : 'eye-outline'}
              color="muted"
            />
          </Touchable>
        )}
      </View>
      {note && (
        <Text
          type="secondary"
          color={error ? 'bad' : 'muted'}
          role={error && 'alert'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

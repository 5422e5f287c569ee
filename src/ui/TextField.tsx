import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { getTypography, type TextVariant } from './theme/typography';
import { useAnnouncement } from './useAnnouncement';

interface InputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed input without a frame or a visible label. */
export function Input({ label, variant = 'row', style, ...inputProps }: InputProps) {
  const { colors, isBoldText, scheme } = useTheme();
  const typography = getTypography(variant, isBoldText);
  // iOS shifts the text of a single-line input that has a line height.
  const { lineHeight, ...singleLineStyle } = typography.style;
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
      maxFontSizeMultiplier={typography.maxScale}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      {...inputProps}
      style={[
        inputProps.multiline ? typography.style : singleLineStyle,
        styles.input,
        { color: colors.text },
        style,
      ]}
    />
  );
}

export function FieldError({ message }: { message: string | null }) {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Text variant="caption" color="danger" weight={500}>
      {message}
    </Text>
  );
}

interface TextFieldProps extends InputProps {
  errorMessage?: string | null;
  accessory?: ReactNode;
  /** For a field whose surroundings already show what it is for. */
  isLabelHidden?: boolean;
}

/** A labelled, framed input with its error beneath it. */
export function TextField({
  errorMessage = null,
  accessory,
  isLabelHidden,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.textSecondary;
  const borderColor = errorMessage === null ? idleBorderColor : colors.danger;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="caption" weight={500}>
          {inputProps.label}
        </Text>
      )}
      <View
        style={[layout.tightRow, styles.frame, { borderColor, backgroundColor: colors.surface }]}
      >
        <Input
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[layout.fill, styles.framedInput]}
        />
        {accessory}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  field: { gap: 6 },
  frame: { paddingRight: 4, borderWidth: 1, borderRadius: RADII.button },
  framedInput: { minWidth: 0, minHeight: 50, paddingLeft: 14 },
});

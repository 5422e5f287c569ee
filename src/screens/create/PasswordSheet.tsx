import { useRef, useState } from 'react';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';

import { validatePassword } from '@/archives/build/validatePassword';
import { IconButton } from '@/ui/IconButton';
import { EyeIcon, EyeOffIcon, InfoIcon, KeyRoundIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { useSheetDiscardGuard } from '@/ui/sheet/GuardedSheet';
import { SheetActions, SheetTitle } from '@/ui/sheet/sheetContent';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useTheme } from '@/ui/theme/ThemeProvider';

const NOTES = [
  { NoteIcon: EyeIcon, note: 'File names stay visible without the password.' },
  { NoteIcon: KeyRoundIcon, note: "The password isn't saved and can't be recovered." },
  { NoteIcon: InfoIcon, note: 'Windows recipients may need a tool such as 7-Zip.' },
];

interface PasswordSheetProps {
  currentPassword: string | null;
  onSubmit: (password: string | null) => void;
}

export function PasswordSheet({ currentPassword, onSubmit }: PasswordSheetProps) {
  const { colors } = useTheme();
  const { isWide, isTablet } = useSizeClass();
  const isSideBySide = isWide && !isTablet;
  const confirmationRef = useRef<TextInput>(null);
  const [password, setPassword] = useState(currentPassword ?? '');
  const [confirmation, setConfirmation] = useState(currentPassword ?? '');
  const [isVisible, setIsVisible] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  useSheetDiscardGuard(password !== (currentPassword ?? ''));
  const passwordError = validatePassword(password);
  const confirmationError = confirmation === password ? null : "The passwords don't match.";

  function submitPassword() {
    setWasSubmitted(true);
    if (passwordError === null && confirmationError === null) onSubmit(password);
  }

  // These keep a shown password out of the keyboard's dictionary, and free of curly quotes.
  const secretProps: TextInputProps = {
    secureTextEntry: !isVisible,
    autoCapitalize: 'none',
    autoComplete: 'off',
    spellCheck: false,
    keyboardType: isVisible && Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  };
  return (
    <>
      <SheetTitle title="Protect with a password" description="Files are encrypted with AES-256." />
      <View style={{ gap: 6 }}>
        {NOTES.map(({ NoteIcon, note }) => (
          <View key={note} style={layout.row}>
            <NoteIcon size={16} color={colors.textSecondary} />
            <Text variant="caption" style={layout.fill}>
              {note}
            </Text>
          </View>
        ))}
      </View>
      <View style={{ flexDirection: isSideBySide ? 'row' : 'column', gap: 16 }}>
        <View style={isSideBySide && layout.fill}>
          <TextField
            {...secretProps}
            label="Password"
            value={password}
            onChangeText={setPassword}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => confirmationRef.current?.focus()}
            errorMessage={wasSubmitted || password !== '' ? passwordError : null}
            accessory={
              <IconButton
                icon={isVisible ? EyeOffIcon : EyeIcon}
                label={isVisible ? 'Hide password' : 'Show password'}
                onPress={() => setIsVisible(!isVisible)}
              />
            }
          />
        </View>
        <View style={isSideBySide && layout.fill}>
          <TextField
            {...secretProps}
            ref={confirmationRef}
            label="Confirm password"
            value={confirmation}
            onChangeText={setConfirmation}
            returnKeyType="done"
            onSubmitEditing={submitPassword}
            errorMessage={wasSubmitted ? confirmationError : null}
          />
        </View>
      </View>
      <SheetActions
        primary={{ label: 'Set password', onPress: submitPassword }}
        secondary={
          currentPassword === null
            ? undefined
            : { label: 'Remove password', onPress: () => onSubmit(null) }
        }
      />
    </>
  );
}

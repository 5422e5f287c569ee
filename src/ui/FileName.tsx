import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text, type TextProps } from './Text';

const LONG_NAME_LENGTH = 16;

/** The extension, after a counter such as "(2 of 3)" or the last few letters or digits. */
const ENDING_PATTERN = /(\(\d[^()]{0,10}\)|[a-z0-9]{1,4})?\.[a-z0-9]{1,8}$/i;

/** A name on one line. It truncates in the middle, and a long name keeps its ending whole. */
export function FileName({ name, variant = 'row', ...textProps }: { name: string } & TextProps) {
  const lineProps = { ...textProps, variant, numberOfLines: 1 };
  const endingIndex = name.length >= LONG_NAME_LENGTH ? name.search(ENDING_PATTERN) : -1;
  if (endingIndex <= 0) {
    return (
      <Text {...lineProps} ellipsizeMode="middle" style={layout.shrink}>
        {name}
      </Text>
    );
  }
  // An `accessible` wrapper would be a second TalkBack stop inside a row that is already one.
  return (
    <View style={styles.line}>
      <Text {...lineProps} aria-label={name} style={layout.shrink}>
        {name.slice(0, endingIndex).replace(/ $/, '\u00A0')}
      </Text>
      <Text {...lineProps} aria-hidden style={styles.ending}>
        {name.slice(endingIndex)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  ending: { flexShrink: 0 },
});

import { Image } from 'expo-image';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileCategory } from '@/common/fileCategory';
import { useServices } from '@/services/ServicesContext';
import { CategoryTile } from '@/ui/IconTile';
import { RADII } from '@/ui/theme/metrics';
import { useAsyncValue } from '@/ui/useAsyncValue';

/** The file's category icon, covered by its picture once that has loaded. */
export function FileThumbnail({ uri, category }: { uri: string; category: FileCategory }) {
  return (
    <View aria-hidden>
      <CategoryTile category={category} />
      {(category === 'photo' || category === 'video') && <Picture uri={uri} mediaType={category} />}
    </View>
  );
}

function Picture({ uri, mediaType }: { uri: string; mediaType: 'photo' | 'video' }) {
  const { getThumbnailUri } = useServices();
  const thumbnail = useAsyncValue(
    useCallback(() => getThumbnailUri(uri, mediaType), [getThumbnailUri, uri, mediaType]),
  );
  if (!thumbnail.value) return null;
  // A disk cache would keep pictures of files that the user has removed.
  return (
    <Image
      testID="thumbnail"
      accessibilityLabel=""
      source={{ uri: thumbnail.value }}
      cachePolicy="memory"
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, borderRadius: RADII.tile },
});

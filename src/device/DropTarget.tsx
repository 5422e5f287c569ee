import { DragDropContentView, type DropAsset } from 'expo-drag-drop-content-view';
import { StyleSheet, View } from 'react-native';

import type { DropTargetProps } from '@/platform/DropTarget';
import type { PickedFile } from '@/platform/Pickers';
import { PlatformError } from '@/platform/PlatformError';

import { callNative } from './nativeErrors';
import { readPickedFile } from './selection/readPickedFile';
import { readSelection } from './selection/readSelection';

/** Relies on the patch in patches/, which delivers every item as an unmodified file. */
export function DropTarget({ children, onHoverChange, onDrop }: DropTargetProps) {
  function handleDrop({ assets }: { assets: DropAsset[] }) {
    onHoverChange(false);
    onDrop(callNative('PICKER_FAILED', 'handleDrop()', () => readSelection(assets, readDropAsset)));
  }

  return (
    <DragDropContentView
      style={styles.fill}
      onEnter={() => onHoverChange(true)}
      onExit={() => onHoverChange(false)}
      onDragEnd={() => onHoverChange(false)}
      onDrop={handleDrop}
    >
      {/* The native view lays out and hit-tests correctly only with one child that fills it. */}
      <View collapsable={false} style={styles.fill}>
        {children}
      </View>
    </DragDropContentView>
  );
}

async function readDropAsset({ uri, fileName }: DropAsset): Promise<PickedFile> {
  if (!uri || !fileName) {
    throw new PlatformError(
      'PICKER_FAILED',
      `Dropped item is not a readable file: uri is ${String(uri)}, fileName is ${String(fileName)}`,
    );
  }
  return readPickedFile(uri, fileName);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatCount } from '@/common/format';
import type { PhotoAccess, PickedFile } from '@/platform/Pickers';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction, useShowError } from '@/ui/useAction';

export type PickerKind = 'files' | 'photos' | 'directory';

export function useAddSources() {
  const { appLifecycle, pickers, stagingService } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const [photoAccess, setPhotoAccess] = useState<PhotoAccess>('full');
  const [scannedDirectoryName, setScannedDirectoryName] = useState<string | null>(null);
  const scanControllerRef = useRef<AbortController | null>(null);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (photoAccess === 'full') return;
    return appLifecycle.addForegroundListener(() => {
      void pickers.requestPhotoAccess().then(setPhotoAccess);
    });
  }, [appLifecycle, photoAccess, pickers]);

  function reportAddition(pickedCount: number, addedCount: number) {
    if (addedCount < pickedCount) {
      showToast({
        message: `${formatCount(pickedCount - addedCount, 'item was', 'items were')} already staged`,
      });
    } else {
      AccessibilityInfo.announceForAccessibility(`Added ${formatCount(addedCount, 'item')}`);
    }
  }

  async function addFiles(
    pickedFiles: Promise<PickedFile[]>,
    sourceType: 'file' | 'photo' | 'drop',
  ) {
    const files = await pickedFiles;
    if (files.length > 0)
      reportAddition(files.length, await stagingService.addFiles(files, sourceType));
  }

  async function addPhotos() {
    const access = await pickers.requestPhotoAccess();
    setPhotoAccess(access);
    if (access !== 'denied') await addFiles(pickers.pickPhotos(), 'photo');
  }

  async function addDirectory() {
    const directory = await pickers.pickDirectory();
    if (!directory) return;
    scanControllerRef.current = new AbortController();
    setScannedDirectoryName(directory.name);
    const addedCount = await stagingService
      .addDirectory(directory, scanControllerRef.current.signal)
      .finally(() => setScannedDirectoryName(null));
    reportAddition(1, addedCount);
  }

  const [lastKind, setLastKind] = useState<PickerKind | null>(null);
  const [openPicker, isPicking] = useAction((kind: PickerKind) => {
    setLastKind(kind);
    if (kind !== 'photos') setPhotoAccess('full');
    if (kind === 'files') return addFiles(pickers.pickFiles(), 'file');
    return kind === 'photos' ? addPhotos() : addDirectory();
  });

  return {
    photoAccess,
    busyKind: isPicking ? lastKind : null,
    scannedDirectoryName,
    openPicker,
    cancelScan: () => scanControllerRef.current?.abort(),
    addDroppedFiles: (files: Promise<PickedFile[]>) =>
      void addFiles(files, 'drop').catch(showError),
  };
}

export type AddSources = ReturnType<typeof useAddSources>;

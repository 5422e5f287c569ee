import type { DragEvent } from 'react';

import { joinUri } from '@/common/uri';
import type { DropTargetProps } from '@/platform/DropTarget';
import type { FileExporter } from '@/platform/FileExporter';
import type { PickedFile, Pickers } from '@/platform/Pickers';

import { getBlobInfo, readBlob, writeBlob } from './browserFileSystem';
import { simulation } from './simulation';

function openFileDialog(properties: {
  accept?: string;
  webkitdirectory?: boolean;
}): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', multiple: true, hidden: true },
    properties,
  );
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

function importFiles(files: File[]): Promise<PickedFile[]> {
  return Promise.all(
    files.map(async (file) => {
      const uri = `file:///picked/${crypto.randomUUID()}`;
      await writeBlob(uri, file);
      return { uri, name: file.name, ...getBlobInfo(file), isAppCopy: true, assetId: null };
    }),
  );
}

export const browserPickers: Pickers = {
  pickFiles: () => openFileDialog({}).then(importFiles),
  pickPhotos: () => openFileDialog({ accept: 'image/*,video/*' }).then(importFiles),
  requestPhotoAccess: () => Promise.resolve(simulation.photoAccess),

  async pickDirectory() {
    const files = await openFileDialog({ webkitdirectory: true });
    const name = files[0]?.webkitRelativePath.split('/')[0];
    if (name === undefined) return null;
    const parentUri = `file:///picked/${crypto.randomUUID()}`;
    for (const file of files)
      await writeBlob(joinUri(parentUri, ...file.webkitRelativePath.split('/')), file);
    return { uri: joinUri(parentUri, name), name };
  },
};

async function downloadFile(fileUri: string, fileName: string): Promise<void> {
  const href = URL.createObjectURL(await readBlob(fileUri));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Both exports are downloads. */
export const browserFileExporter: FileExporter = {
  openShareSheet: (fileUri) =>
    downloadFile(fileUri, decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1))),
  saveToDirectory: (fileUri, _directoryUri, fileName) => downloadFile(fileUri, fileName),
};

export function BrowserDropTarget({ children, onHoverChange, onDrop }: DropTargetProps) {
  function handleDrag(event: DragEvent) {
    event.preventDefault();
    onHoverChange(event.type === 'dragover');
    if (event.type === 'drop') onDrop(importFiles([...event.dataTransfer.files]));
  }
  return (
    <div
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
      style={{ display: 'flex', flex: 1, minHeight: 0 }}
    >
      {children}
    </div>
  );
}

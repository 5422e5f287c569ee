import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { readZip } from './zip/readZip';

export function getArchivePath(device, archive) {
  return path.join(device.rootPath, 'app', 'documents', archive.filePath);
}

/** Returns the current record of `archive`. */
export function reloadArchive(device, archive) {
  return device.services.archiveService.getArchive(archive.id);
}

export function listArchives(device) {
  return device.services.archiveService.state.archives;
}

/** Opens the archive's current file with the independent reader. */
export function readArchive(device, archive, password) {
  const filePath = getArchivePath(device, reloadArchive(device, archive));
  return readZip({ uri: pathToFileURL(filePath).href }, password);
}

export async function extractArchive(device, archive, password) {
  return (await readArchive(device, archive, password)).files;
}

/** Returns the reason of each of the archive's warnings, by path. */
export async function readWarningReasons(device, archive) {
  const warnings = await device.services.archiveService.readWarnings(archive.id);
  return Object.fromEntries(warnings.map(({ path, reason }) => [path, reason]));
}

export function shareArchive(device, archive, consent = { isCreditConfirmed: true }) {
  return device.services.exportService.shareArchive(archive.id, consent);
}

/** `directory` is the picker's result: null when the user cancels. */
export function saveArchive(device, archive, directory) {
  device.system.adapters.pickers.pickDirectory.mockResolvedValue(directory);
  return device.services.exportService.saveArchive(archive.id, { isCreditConfirmed: true });
}

/** `renames` is an object that maps each old path to its new name. */
export function editMetadata(device, archive, { renames = {}, ...fields } = {}) {
  const edit = {
    comment: '',
    timestampPolicy: 'original',
    ...fields,
    renames: new Map(Object.entries(renames)),
  };
  return device.services.metadataService.editMetadata(archive.id, edit, () => {});
}

export function deleteArchive(device, archive) {
  return device.services.buildService.cancelAndDeleteArchives([archive.id]);
}

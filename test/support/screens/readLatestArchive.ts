import { joinUri } from '@/common/uri';

import { readZip } from '../zip/readZip';

/** Reads the newest archive's file with the independent reader. */
export function readLatestArchive(device, password) {
  const [{ filePath }] = device.services.archiveService.state.archives;
  const uri = joinUri(device.adapters.fileSystem.documentDirectoryUri, ...filePath.split('/'));
  return readZip({ uri }, password);
}

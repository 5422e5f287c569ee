import { Directory } from 'expo-file-system';

import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';
import type { DirectoryChild } from '@/platform/FileSystem';

import { listChildNames, type NamedChild } from './listChildNames';
import { readFileInfo } from './readFileInfo';

export async function listDirectory(directoryUri: string): Promise<DirectoryChild[]> {
  const children: DirectoryChild[] = [];
  for (const child of await listChildNames(directoryUri)) {
    if (isTimeSliceExpired()) await yieldToEventLoop();
    children.push(inspectChild(child));
  }
  return children;
}

function inspectChild(child: NamedChild): DirectoryChild {
  const fileInfo = readFileInfo(child.uri);
  if (fileInfo) return { ...child, kind: 'file', ...fileInfo };
  return { ...child, kind: new Directory(child.uri).exists ? 'directory' : 'unreadable' };
}

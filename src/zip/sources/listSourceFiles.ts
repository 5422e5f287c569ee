import type { SourceFile, SourceNode } from './SourceNode';

/** Lists the readable files of a tree, depth first. Each path starts with the name of `node`. */
export function listSourceFiles(node: SourceNode): { path: string; file: SourceFile }[] {
  const files: { path: string; file: SourceFile }[] = [];
  const visitNode = (current: SourceNode, path: string) => {
    if (current.kind === 'file') files.push({ path, file: current });
    if (current.kind !== 'directory') return;
    for (const child of current.children) visitNode(child, `${path}/${child.name}`);
  };
  visitNode(node, node.name);
  return files;
}

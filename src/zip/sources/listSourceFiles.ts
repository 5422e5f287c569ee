import type { SourceFile, SourceNode } from './SourceNode';

/** Lists the readable files of a tree, depth first. Each path starts with the name of `node`. */
export function* listSourceFiles(
  node: SourceNode,
  path = node.name,
): Generator<{ path: string; file: SourceFile }> {
  if (node.kind === 'file') yield { path, file: node };
  if (node.kind !== 'directory') return;
  for (const child of node.children) yield* listSourceFiles(child, `${path}/${child.name}`);
}

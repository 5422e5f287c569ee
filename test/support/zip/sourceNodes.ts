export function createFileNode(name, sizeBytes = 1) {
  const uri = `file:///sources/${encodeURIComponent(name)}`;
  return { kind: 'file', uri, name, sizeBytes, modifiedAtMs: 0 };
}

/** A child that is a string is a file of that name. */
export function createDirectoryNode(name, children = []) {
  return {
    kind: 'directory',
    uri: `file:///sources/${encodeURIComponent(name)}`,
    name,
    children: children.map((child) => (typeof child === 'string' ? createFileNode(child) : child)),
  };
}

export async function stageSamples(app, samples) {
  await app.pickPaths('Photos', samples.videoPath);
  await app.pickPaths('Folder', samples.directoryPath);
  await app.pickPaths('Photos', samples.photoPaths);
  await app.pickPaths('Files', samples.documentPaths);
}

import { waitUntil } from './zip/waitUntil';

const DEFAULT_COMPRESSION = {
  level: 'normal',
  photoSize: 'original',
  password: null,
  sizeLimitBytes: null,
};

/** Stages a file for each key of `contentsByName`. */
export async function stageFiles(device, contentsByName) {
  const files = Object.entries(contentsByName).map(([name, content]) =>
    device.writeFile(name, content),
  );
  await device.services.stagingService.addFiles(files, 'file');
  return files;
}

export async function stageDirectory(device, name, contentsByPath) {
  const directory = device.writeDirectory(name, contentsByPath);
  await device.services.stagingService.addDirectory(directory);
  return directory;
}

/** Starts a build of the staged items, first staging one small file if there are none. */
export async function startBuild(device, { compression, ...settings } = {}) {
  const { buildService, stagingService } = device.services;
  if (stagingService.state.items.length === 0)
    await stageFiles(device, { 'notes.txt': 'note '.repeat(200) });
  return buildService.startBuild({
    name: 'Archive',
    skipHidden: true,
    ruleId: null,
    skippableUris: [],
    compression: { ...DEFAULT_COMPRESSION, ...compression },
    ...settings,
  });
}

/** Runs a build to its end, and returns the record of its first archive. */
export async function buildArchive(device, settings) {
  const jobId = await startBuild(device, settings);
  await device.services.buildService.waitForJob(jobId);
  return device.services.archiveService.getArchive(jobId);
}

export function buyProduct(device, productId) {
  return device.services.entitlementService.buyProduct(productId);
}

export function getCredits(device) {
  return device.services.entitlementService.getEntitlement().credits;
}

/** Needs an active plan. Returns the rule's id. */
export function createRule(device, fields = {}) {
  return device.services.ruleService.saveRule(null, {
    name: 'Rule',
    includedExtensions: [],
    excludedExtensions: [],
    maxFileBytes: null,
    presetId: null,
    splitByDirectory: false,
    ...fields,
  });
}

/** Ends the weekly plan at the store, and waits until the app knows. */
export async function expirePlan(device) {
  await device.store.setPlanExpiry(0);
  await waitUntil(() => !device.services.entitlementService.hasActivePlan());
}

import type { SourceFile } from '../sources/SourceNode';

const MAX_ENTRY_COUNT = 4096;

/** Keeps measured ratios between estimates. `variant` names the sample and how it was processed. */
export class RatioCache {
  private readonly ratiosByKey = new Map<string, number>();

  getRatio(file: SourceFile, variant: string): number | undefined {
    return this.ratiosByKey.get(createKey(file, variant));
  }

  setRatio(file: SourceFile, variant: string, ratio: number): void {
    this.ratiosByKey.set(createKey(file, variant), ratio);
    const [oldestKey] = this.ratiosByKey.keys();
    if (this.ratiosByKey.size > MAX_ENTRY_COUNT && oldestKey !== undefined) {
      this.ratiosByKey.delete(oldestKey);
    }
  }
}

function createKey({ uri, sizeBytes, modifiedAtMs }: SourceFile, variant: string): string {
  return JSON.stringify([uri, sizeBytes, modifiedAtMs, variant]);
}

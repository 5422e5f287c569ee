export type HapticEffect = 'success' | 'error' | 'selection';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

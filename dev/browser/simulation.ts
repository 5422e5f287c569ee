export const SIMULATION_OPTIONS = {
  photoAccess: ['full', 'limited', 'denied'],
  notifications: ['allowed', 'denied'],
  disk: ['available', 'full'],
  speed: ['normal', 'slow', 'paused'],
} as const;

type Simulation = {
  -readonly [Name in keyof typeof SIMULATION_OPTIONS]: (typeof SIMULATION_OPTIONS)[Name][number];
};

/** The phone conditions that the browser adapters imitate. */
export const simulation: Simulation = {
  photoAccess: 'full',
  notifications: 'allowed',
  disk: 'available',
  speed: 'normal',
};

const SLOW_DELAY_MS = 400;

/** Delays the compression or hashing of one file, so that progress can be watched. */
export async function simulateSpeed(): Promise<void> {
  if (simulation.speed === 'normal') return;
  do await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  while (simulation.speed === 'paused');
}

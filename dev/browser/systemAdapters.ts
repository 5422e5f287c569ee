import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Cryptography } from '@/platform/Cryptography';
import type { Links } from '@/platform/Links';
import type { Notifications } from '@/platform/Notifications';

import { simulateSpeed, simulation } from './simulation';

export const browserCryptography: Cryptography = {
  createUuid: () => crypto.randomUUID(),
  async computeSha256(bytes) {
    await simulateSpeed();
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  },
};

export const browserLinks: Links = {
  createDeepLink: (path) => new URL(path, location.origin).href,
  copyToClipboard: (url) => navigator.clipboard.writeText(url),
};

export const browserAppLifecycle: AppLifecycle = {
  isInForeground: () => !document.hidden,
  addForegroundListener(listener) {
    const handleChange = () => {
      if (!document.hidden) listener();
    };
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
  acquireBackgroundLease: () => () => undefined,
  acquireWakeLock: () => () => undefined,
  /** Acts as a user who grants every permission and returns. */
  openSystemSettings() {
    Object.assign(simulation, { photoAccess: 'full', notifications: 'allowed' });
    document.dispatchEvent(new Event('visibilitychange'));
    return Promise.resolve();
  },
};

const tapListeners = new Set<(archiveId: string) => void>();

export const browserNotifications: Notifications = {
  hasPermission: () => Promise.resolve(simulation.notifications === 'allowed'),
  requestPermission() {
    void Notification.requestPermission();
    return browserNotifications.hasPermission();
  },
  showNotification({ title, body, archiveId }) {
    new Notification(title, { body }).onclick = () =>
      tapListeners.forEach((listener) => listener(archiveId));
    return Promise.resolve();
  },
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

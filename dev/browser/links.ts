import type { Links } from '@/services/links';

export const browserLinks: Links = {
  openUrl: (url) => Promise.resolve(window.open(url, '_blank', 'noopener')),
  openSystemSettings: () => Promise.reject(new Error('A browser has no system settings screen')),
};

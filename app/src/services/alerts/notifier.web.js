// A page can notify only while it is open: waking a closed one takes a push service.
import { HOUR, MINUTE } from '@aptcal/core';
import { whereTapLeads } from '../../utils/alertLanding';
import { startWorker } from '../offlineShell.web';

const STATUSES = { default: 'undetermined', granted: 'granted', denied: 'denied' };

// Both are missing outside HTTPS and localhost, and on an iPhone outside a home-screen app.
const isSupported = () => 'Notification' in window && 'serviceWorker' in navigator;

async function permission() {
  const status = isSupported() ? STATUSES[Notification.permission] : 'unsupported';
  return { status, canAsk: status === 'undetermined', blockedChannels: [] };
}

/** Chrome on Android can notify only through a service worker. */
async function showInSystem(notification, declineLabel) {
  if ((await permission()).status !== 'granted') return;
  await startWorker();
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(notification.title, {
    body: notification.body,
    // With two tabs open, the second replaces the first without a sound.
    tag: notification.id,
    silent: notification.urgency === 'silent',
    requireInteraction: notification.urgency === 'deadline',
    actions: notification.canDecline ? [{ action: 'decline', title: declineLabel }] : [],
    data: { notification, path: whereTapLeads(notification).path },
  });
}

export function createNotifier() {
  const pending = new Map();
  const showListeners = new Set();
  let declineLabel;
  let timer;

  function show(notification) {
    showListeners.forEach((listener) => listener(notification));
    return showInSystem(notification, declineLabel);
  }

  /** Looks at the clock at least once a minute, because timers stand still while a laptop sleeps. */
  function tick() {
    const now = Date.now();
    const due = [...pending.values()].filter(({ at }) => at <= now);
    due.forEach(({ id }) => pending.delete(id));
    clearTimeout(timer);
    const waits = Array.from(pending.values(), ({ at }) => at - now);
    if (waits.length) timer = setTimeout(tick, Math.min(MINUTE, ...waits));
    // What was slept through says "today" of another day. The catch-up list words it afresh.
    return Promise.all(due.filter(({ at }) => now - at < HOUR).map(show));
  }

  return {
    prepare: async ({ decline }) => void (declineLabel = decline),
    async schedule(notification) {
      if (notification.at === null) return show(notification);
      pending.set(notification.id, notification);
      return tick();
    },
    cancel: async (id) => void pending.delete(id),
    list: async () => [...pending.values()],
    permission,
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
      return permission();
    },
    listen({ onTap, onShown }) {
      const onMessage = ({ data }) => onTap(data);
      showListeners.add(onShown);
      navigator.serviceWorker?.addEventListener('message', onMessage);
      return () => {
        showListeners.delete(onShown);
        navigator.serviceWorker?.removeEventListener('message', onMessage);
      };
    },
  };
}

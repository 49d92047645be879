/** The notifier with no phone behind it: it records its calls, and `advanceTo` fires what is due. */
export function createTestNotifier(start) {
  const pending = new Map();
  const granted = async () => ({ status: 'granted', canAsk: false, blockedChannels: [] });
  const notifier = {
    now: start,
    calls: [],
    shown: [],
    async schedule(notification) {
      notifier.calls.push(['schedule', notification.id]);
      if (notification.at === null) notifier.shown.push(notification);
      else pending.set(notification.id, notification);
    },
    async cancel(id) {
      notifier.calls.push(['cancel', id]);
      pending.delete(id);
    },
    list: async () => [...pending.values()],
    permission: granted,
    requestPermission: granted,
    prepare: async () => {},
    listen: () => () => {},
    advanceTo(time) {
      const due = [...pending.values()].filter(({ at }) => at <= time).sort((a, b) => a.at - b.at);
      due.forEach(({ id }) => pending.delete(id));
      notifier.shown.push(...due);
      notifier.now = time;
    },
  };
  return notifier;
}

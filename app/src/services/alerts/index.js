import { alertDevice } from './alertDevice';
import { createNotifier } from './notifier';

/**
 * `notifier` shows notifications: `{id, kind, at, title, body, urgency, parts, canDecline}`, where
 * `at` is epoch milliseconds, or null for now.
 * - `schedule(notification)` replaces any with the same id. `cancel(id)` and `list()` go with it.
 * - `permission()` and `requestPermission()` give `{status, canAsk, blockedChannels}`. `status` is
 *   `granted`, `denied`, `undetermined` or `unsupported`. The channels are those of the stars' alerts,
 *   and `blocksNotices` is true where that of the saved searches is blocked.
 * - `prepare(labels)` names the channels and the button, and must come before the rest.
 * - `listen({onTap, onShown})` returns how to stop. A tap is `{notification, isDecline}`.
 */
export const createAlertServices = () => ({ notifier: createNotifier(), alertDevice });

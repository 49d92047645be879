export function UpcomingAlerts() {
  return null;
}

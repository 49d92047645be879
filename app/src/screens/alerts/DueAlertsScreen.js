export function DueAlertsScreen() {
  return null;
}

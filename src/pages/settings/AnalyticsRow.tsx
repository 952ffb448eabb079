export function AnalyticsRow() {
  return null;
}

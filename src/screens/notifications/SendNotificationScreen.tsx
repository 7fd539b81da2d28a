export function SendNotificationScreen(): null {
  return null;
}

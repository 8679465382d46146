// Opens the screen that a tapped notification names.

export function NotificationRouter() {
  return null;
}

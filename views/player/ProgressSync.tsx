// Sends lesson progress to the server.

export function ProgressSync() {
  return null;
}

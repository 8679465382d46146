// Sends queued messages and receives realtime events.

export function QuestionSync() {
  return null;
}

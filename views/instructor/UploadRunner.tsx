// Sends queued uploads.

export function UploadRunner() {
  return null;
}

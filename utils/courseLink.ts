// Reads the course that a shared link names.

const COURSE_PATH = /\/courses\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/i;

/** Returns the ID in ensigo://courses/ID or https://HOST/courses/ID, and undefined for any other URL. */
export function parseCourseLink(url: string): string | undefined {
  return COURSE_PATH.exec(url)?.[1]?.toLowerCase();
}

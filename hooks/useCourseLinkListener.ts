// Records the course of the link that opened the app, or that arrives while it runs.
import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { setPendingCourseId } from '../stores/courseLinkStore';
import { parseCourseLink } from '../utils/courseLink';

function recordLink(url: string | null | undefined): void {
  const courseId = parseCourseLink(url ?? '');
  if (courseId) setPendingCourseId(courseId);
}

export function useCourseLinkListener(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(recordLink);
    const subscription = Linking.addEventListener('url', ({ url }) => recordLink(url));
    return () => subscription.remove();
  }, []);
}

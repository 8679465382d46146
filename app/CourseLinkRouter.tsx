// Opens the course that a link asked for, once the user is signed in.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { setPendingCourseId, useCourseLinkStore } from '../stores/courseLinkStore';

export function CourseLinkRouter() {
  const navigation = useNavigation();
  const courseId = useCourseLinkStore((state) => state.pendingCourseId);

  useEffect(() => {
    if (!courseId) return;
    setPendingCourseId(undefined);
    navigation.dispatch(StackActions.push('CourseDetail', { courseId }));
  }, [courseId, navigation]);

  return null;
}

// Links to a course.
import { parseCourseLink } from './courseLink';

const COURSE_ID = '0b9f6c1e-52d4-4c55-8a37-3f1d2f7c9e10';

test.each([`ensigo://courses/${COURSE_ID}`, `https://ensigo.test/courses/${COURSE_ID}/?utm_source=whatsapp`])(
  '%s names the course',
  (url) => {
    expect(parseCourseLink(url)).toBe(COURSE_ID);
  },
);

test.each(['ensigo://', 'ensigo://courses/../me', `ensigo://courses/${COURSE_ID}/rating`])(
  '%s names no course',
  (url) => {
    expect(parseCourseLink(url)).toBeUndefined();
  },
);

// An approved instructor.
import { buildUser } from './user';

export const INSTRUCTOR = buildUser({ role: 'instructor', applicationStatus: 'approved' });

// The Teach tab: an instructor's dashboard, or an applicant's status and first course.
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ApplicantDashboard } from './dashboard/ApplicantDashboard';
import { InstructorDashboard } from './dashboard/InstructorDashboard';

export function TeachScreen() {
  return useCurrentUser().role === 'instructor' ? <InstructorDashboard /> : <ApplicantDashboard />;
}

// Builds users for tests, and puts one in the session.
import type { User } from '../../api/generated';
import { useSessionStore, useUserStore } from '../../stores/sessionStore';

export const SESSION_TOKEN = 'session-token';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    phone: '+256772123456',
    name: 'David Kato',
    district: 'Wakiso',
    enterprises: ['poultry'],
    role: 'learner',
    language: 'en',
    isProfileComplete: true,
    createdAt: '2027-01-04T08:00:00Z',
    ...overrides,
  };
}

export function signInAs(user: User = buildUser()): void {
  useUserStore.setState({ user });
  useSessionStore.setState({ token: SESSION_TOKEN });
}

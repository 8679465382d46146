// Creates applicants, instructors and their shorts through the API.
import { randomUUID } from 'node:crypto';

import type {
  Application,
  ApplicationRequest,
  PendingApplicationPage,
  PendingShortPage,
  UserUpdate,
} from '../../../api/generated';
import type { Account, DevServer } from '../harness/devServer';
import { uploadVideo } from './media';

export async function createApplicant(server: DevServer, profile: UserUpdate = {}): Promise<Account> {
  const applicant = await server.createLearner({ name: 'Sarah Namuli', ...profile });
  const application: ApplicationRequest = {
    bio: 'I keep 2,000 layers and mix my own feed.',
    enterprises: ['poultry'],
    yearsFarming: 11,
    district: 'Wakiso',
    momoNumber: applicant.user.phone,
    momoNetwork: 'MTN',
    photoIds: [],
  };
  await applicant.put('/instructor/application', application);
  return applicant;
}

async function approveQueuedItem(server: DevServer, queue: 'applications' | 'shorts', id: string) {
  const reviewer = await server.getReviewer();
  const page = await reviewer.get<PendingApplicationPage | PendingShortPage>(`/review/${queue}?limit=50`);
  const submissionId = page.items.find((item) => item.id === id)?.submissionId;
  await reviewer.post(`/review/${queue}/${id}/decision`, { submissionId, decision: 'approve' });
}

export async function createInstructor(server: DevServer, profile: UserUpdate = {}): Promise<Account> {
  const instructor = await createApplicant(server, profile);
  const application = await instructor.get<Application>('/instructor/application');
  await approveQueuedItem(server, 'applications', application.id);
  return instructor;
}

/** Returns the ID of a short that waits for review. */
export async function submitShort(
  author: Account,
  title = 'Stake tomatoes with banana fibre',
  videoPath?: string,
): Promise<string> {
  const id = randomUUID();
  const videoId = await uploadVideo(author, 'short', videoPath);
  await author.post('/instructor/shorts', { id, title, category: 'horticulture', videoId });
  return id;
}

export async function publishShort(
  server: DevServer,
  author: Account,
  title?: string,
  videoPath?: string,
): Promise<string> {
  const id = await submitShort(author, title, videoPath);
  await approveQueuedItem(server, 'shorts', id);
  return id;
}

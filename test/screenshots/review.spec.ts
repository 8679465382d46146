// The screens and sheets of a reviewer.
import { getButton } from '../e2e/steps/learner';
import { openQueue } from '../e2e/steps/reviewer';
import { declareScreen, makeEmptyPage } from './harness/declareScreen';

for (const name of ['Applications', 'Courses', 'Shorts']) {
  declareScreen(`review-${name.toLowerCase()}`, {
    user: 'reviewer',
    open: (page) => openQueue(page, new RegExp(`^${name} \\d`)),
    requests: [`/review/${name.toLowerCase()}`],
    makeEmpty: makeEmptyPage,
  });
}

declareScreen('review-course', {
  user: 'reviewer',
  open: async (page) => {
    await openQueue(page, /^Courses \d/);
    await getButton(page, 'From sow to weaned piglets').click();
  },
  requests: ['/review/courses/*'],
});

declareScreen('review-update', {
  user: 'reviewer',
  open: async (page) => {
    await openQueue(page, /^Courses \d/);
    await getButton(page, 'Beekeeping and honey').click();
  },
});

for (const decision of ['Approve', 'Reject']) {
  declareScreen(`review-${decision.toLowerCase()}-sheet`, {
    user: 'reviewer',
    open: async (page) => {
      await openQueue(page, /^Applications/);
      await getButton(page, decision).click();
    },
  });
}

declareScreen('takedown-sheet', {
  user: 'reviewer',
  open: async (page) => {
    await getButton(page, 'Your first 500 layers').first().click();
    await getButton(page, 'Take down this course').click();
  },
});

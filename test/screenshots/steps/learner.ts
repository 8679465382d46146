// Steps that the captures of a learner's screens share.
import type { Page } from '@playwright/test';

import type { DevServer } from '../../e2e/harness/devServer';
import { getButton } from '../../e2e/steps/learner';

/** Creates a learner who has bought nothing. */
export const createVisitor = (server: DevServer) => server.createLearner({ phone: '+256772123456' });

/** Opens a course that the demo learner owns and has started. */
export const openCourse = (page: Page) => getButton(page, 'Your first 500 layers').first().click();

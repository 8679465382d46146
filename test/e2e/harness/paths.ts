// The files that the global setup builds for the tests.
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
export const DEV_SERVER_PATH = path.join(PROJECT_DIRECTORY, 'server/bin/dev');
export const MEDIA_FIXTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/.data/fixtures');

/** A 10-second H.264 video with sound. */
export const VIDEO_PATH = path.join(MEDIA_FIXTURE_DIRECTORY, 'video.mp4');
export const PHOTO_PATH = path.join(PROJECT_DIRECTORY, 'assets/farm-scene.png');

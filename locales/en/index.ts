// The app's English text, one namespace per feature.
import auth from './auth.json';
import catalog from './catalog.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import instructor from './instructor.json';
import library from './library.json';
import media from './media.json';
import player from './player.json';
import profile from './profile.json';
import questions from './questions.json';
import review from './review.json';
import shorts from './shorts.json';

export const en = {
  auth,
  catalog,
  checkout,
  common,
  errors,
  instructor,
  library,
  media,
  player,
  profile,
  questions,
  review,
  shorts,
};

// Pictures from Fluent Emoji Flat (Microsoft, MIT), rendered by scripts/render-assets.mjs.
import antenna from '../assets/emoji/antenna.png';
import basket from '../assets/emoji/basket.png';
import book from '../assets/emoji/book.png';
import celebration from '../assets/emoji/celebration.png';
import chat from '../assets/emoji/chat.png';
import dairy from '../assets/emoji/dairy.png';
import done from '../assets/emoji/done.png';
import farmer from '../assets/emoji/farmer.png';
import horticulture from '../assets/emoji/horticulture.png';
import hourglass from '../assets/emoji/hourglass.png';
import money from '../assets/emoji/money.png';
import other from '../assets/emoji/other.png';
import phone from '../assets/emoji/phone.png';
import piggery from '../assets/emoji/piggery.png';
import poultry from '../assets/emoji/poultry.png';
import rain from '../assets/emoji/rain.png';
import receipt from '../assets/emoji/receipt.png';
import search from '../assets/emoji/search.png';
import seedling from '../assets/emoji/seedling.png';
import video from '../assets/emoji/video.png';

// The first five names equal the API's categories.
export const EMOJI_IMAGES = {
  poultry,
  piggery,
  horticulture,
  dairy,
  other,
  seedling,
  basket,
  search,
  chat,
  video,
  receipt,
  money,
  celebration,
  antenna,
  rain,
  book,
  phone,
  hourglass,
  farmer,
  done,
};

export type EmojiName = keyof typeof EMOJI_IMAGES;

// Lets a Playwright test open the preview already signed in.
import type { Session } from '../api/generated';
import { chooseLanguage } from '../stores/languageStore';
import { useUserStore } from '../stores/sessionStore';
import { PRESET_SESSION_KEY, TOKEN_KEY } from './settings';

export function adoptPresetSession(): void {
  const sessionJson = localStorage.getItem(PRESET_SESSION_KEY);
  if (!sessionJson) return;
  const { token, user }: Session = JSON.parse(sessionJson);
  localStorage.removeItem(PRESET_SESSION_KEY);
  localStorage.setItem(TOKEN_KEY, token);
  useUserStore.setState({ user });
  chooseLanguage(user.language);
}

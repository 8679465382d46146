// Shows the app's language, and switches it at once from a sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { chooseLanguage, useLanguage } from '../../stores/languageStore';

export function LanguageRow() {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageName = LANGUAGE_OPTIONS.find((option) => option.value === language)?.label;
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language')}
        trailing={<Text color="onSurfaceVariant">{languageName}</Text>}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={chooseLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

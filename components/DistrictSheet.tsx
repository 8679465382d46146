// The searchable list of districts behind DistrictField.
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { District } from '../api/generated';
import { searchPlaceNames } from '../utils/placeSearch';
import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';
import { SearchInput } from './SearchInput';
import { Text } from './Text';

interface DistrictSheetProps {
  value: District | undefined;
  onSelect: (district: District) => void;
  onClose: () => void;
}

export function DistrictSheet({ value, onSelect, onClose }: DistrictSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <BottomSheet isVisible isFullHeight title={t('district.placeholder')} onClose={onClose}>
      <SearchInput placeholder={t('district.search')} value={searchText} onChangeText={setSearchText} />
      <View className="flex-1">
        <FlashList
          data={searchPlaceNames(Object.values(District), searchText)}
          keyExtractor={(district) => district}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item: district }) => (
            <OptionRow
              label={district}
              isSelected={district === value}
              onPress={() => {
                onSelect(district);
                onClose();
              }}
            />
          )}
          ListEmptyComponent={
            <Text color="onSurfaceVariant" className="p-6 text-center">
              {t('district.noMatch')}
            </Text>
          }
        />
      </View>
    </BottomSheet>
  );
}

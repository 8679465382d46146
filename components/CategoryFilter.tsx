// A scrolling row of chips that filters a list by category. "All" is the undefined value.
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Category } from '../api/generated';
import { CategoryChip } from './CategoryChip';
import { Chip } from './Chip';

interface CategoryFilterProps {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-2"
      >
        <Chip
          label={t('categories.all')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {Object.values(Category).map((category) => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

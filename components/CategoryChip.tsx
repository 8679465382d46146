// A Chip with the name and emoji of a farming category.
import { useTranslation } from 'react-i18next';

import type { Category } from '../api/generated';
import { Chip } from './Chip';

interface CategoryChipProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps) {
  const { t } = useTranslation();
  return <Chip label={t(`categories.${category}`)} emoji={category} {...chipProps} />;
}

// A module's number and title, with the count of its lessons that a buyer has completed.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Module } from '../../api/generated';
import { Text } from '../../components/Text';
import { useCompletedCount } from '../../hooks/useLessonProgress';

interface ModuleHeaderProps {
  module: Module;
  moduleNumber: number;
  hasProgress: boolean;
}

export function ModuleHeader({ module, moduleNumber, hasProgress }: ModuleHeaderProps) {
  const { t } = useTranslation('catalog');
  const completedCount = useCompletedCount(module.lessons);

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-4">
      <Text variant="label" weight="bold" role="heading" className="flex-1">
        {moduleNumber}. {module.title}
      </Text>
      {hasProgress && (
        <Text variant="metadata">
          {t('moduleProgress', { completedCount, lessonCount: module.lessons.length })}
        </Text>
      )}
    </View>
  );
}

// Back and Share over a course's picture. Once the picture has scrolled away, the bar is solid and has the title.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CourseDetail } from '../../api/generated';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { TakedownButton } from '../review/TakedownButton';

export function CourseTopBar({ course, isSolid }: { course: CourseDetail; isSolid: boolean }) {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { sharing } = useServices();

  return (
    <View
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-1 px-2 pb-1 ${isSolid ? 'bg-background' : ''}`}
      style={{ paddingTop: insets.top + 4 }}
    >
      <IconButton
        icon="arrow-back"
        variant="surface"
        accessibilityLabel={t('common:actions.back')}
        onPress={navigation.goBack}
      />
      <Text variant="section" numberOfLines={1} className="flex-1">
        {isSolid && course.title}
      </Text>
      {course.isListed && <TakedownButton target={{ subject: 'course', id: course.id }} variant="surface" />}
      {course.isListed && (
        <IconButton
          icon="share-social"
          variant="surface"
          accessibilityLabel={t('detail.share')}
          onPress={() =>
            void sharing.shareText(t('detail.shareMessage', { title: course.title, url: course.shareUrl }))
          }
        />
      )}
    </View>
  );
}

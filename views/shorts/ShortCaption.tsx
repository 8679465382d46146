// The author, views and title of a short, and the link to the author's courses, over a dark gradient.
import { useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Short } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatCount } from '../../utils/numbers';

function Scrim() {
  const gradientId = useId();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0} />
            <Stop offset="0.35" stopColor="black" stopOpacity={0.6} />
            <Stop offset="1" stopColor="black" stopOpacity={0.85} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function ShortCaption({ short }: { short: Short }) {
  const { t } = useTranslation('shorts');
  const navigation = useNavigation();
  const { id: instructorId, name: instructorName } = short.author;

  return (
    <View className="absolute inset-x-0 bottom-0 items-start gap-2 px-4 pb-5 pt-16" style={styles.caption}>
      <Scrim />
      <View className="pointer-events-none gap-2 self-stretch">
        <View className="flex-row items-center gap-2">
          <Avatar name={instructorName} size={32} />
          <Text variant="label" color="onMedia" numberOfLines={1} className="shrink">
            {instructorName}
          </Text>
          <Text variant="metadata" color="onMedia" className="shrink-0">
            {t('views', { count: short.viewCount, formattedCount: formatCount(short.viewCount) })}
          </Text>
        </View>
        <Text variant="section" color="onMedia" numberOfLines={3}>
          {short.title}
        </Text>
      </View>
      <Button
        label={t('seeCourses', { name: instructorName.split(' ')[0] })}
        variant="overlay"
        size="compact"
        icon="school"
        onPress={() => navigation.navigate('InstructorCourses', { instructorId, instructorName })}
      />
    </View>
  );
}

// A tap beside the button reaches the video.
const styles = StyleSheet.create({ caption: { pointerEvents: 'box-none' } });

// The picture at the top of the sign-in screen. It extends past the form's margins and under the status bar.
import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';

import farmScene from '../../assets/farm-scene.png';

// The picture takes the height that the form leaves, within limits.
const FORM_HEIGHT = 500;
const MIN_HEIGHT = 176;
const MAX_HEIGHT = 320;

export function FarmScene() {
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();
  return (
    <View className="-mx-4 -mt-2">
      {/* The sky is light in dark mode too. */}
      {isFocused && <StatusBar style="dark" />}
      <Image
        source={farmScene}
        contentFit="cover"
        contentPosition={{ top: '70%' }}
        accessible={false}
        alt=""
        style={{ height: Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, height - FORM_HEIGHT)) }}
      />
    </View>
  );
}

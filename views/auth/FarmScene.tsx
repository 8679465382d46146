// The picture at the top of the sign-in screen. It extends past the form's margins and under the status bar.
import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';

import farmScene from '../../assets/farm-scene.png';

const SCREEN_HEIGHT_FRACTION = 0.35;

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
        accessible={false}
        alt=""
        style={{ height: height * SCREEN_HEIGHT_FRACTION }}
      />
    </View>
  );
}

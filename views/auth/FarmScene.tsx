// The picture at the top of the sign-in screen. It extends past the form's margins and under the status bar.
import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import farmScene from '../../assets/farm-scene.png';

const SCREEN_HEIGHT_FRACTION = 0.35;

export function FarmScene() {
  const { height } = useWindowDimensions();
  return (
    <View className="-mx-4 -mt-2">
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

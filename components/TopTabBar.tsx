// The underlined tab bar of a material top tab navigator. A tab's label is its `title` option.
import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

export function TopTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps) {
  return (
    <View role="tablist" className="flex-row border-b border-outline bg-background px-2">
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            className={`min-h-12 shrink grow items-center justify-center border-b-[3px] px-1.5 active:opacity-60 ${isSelected ? 'border-primary' : 'border-transparent'}`}
          >
            <Text
              variant="label"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              className="text-center"
            >
              {descriptors[route.key]?.options.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

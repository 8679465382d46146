// A row with a title over metadata, between optional leading and trailing content.
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface ListRowProps {
  title: string;
  titleWeight?: TextProps['weight'];
  /** The colour of the title and the icon. */
  color?: ColorToken;
  subtitle?: string;
  subtitleColor?: ColorToken;
  /** The line limit of both the title and the subtitle. */
  numberOfLines?: number;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Content below the subtitle, such as a progress bar. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { color, numberOfLines, onPress } = props;
  const rowClasses = `min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 ${props.isHighlighted ? 'bg-warning-container' : ''}`;
  const content = (
    <>
      {props.icon && <Icon name={props.icon} color={color ?? 'onSurfaceVariant'} />}
      {props.leading}
      <View className="flex-1 gap-0.5">
        <Text weight={props.titleWeight} color={color} numberOfLines={numberOfLines}>
          {props.title}
        </Text>
        {!!props.subtitle && (
          <Text variant="metadata" color={props.subtitleColor} numberOfLines={numberOfLines}>
            {props.subtitle}
          </Text>
        )}
        {props.children}
      </View>
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
    </>
  );

  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      disabled={props.isDisabled}
      onPress={() => onPress()}
      className={`${rowClasses} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

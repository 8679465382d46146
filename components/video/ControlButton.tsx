// A white control on top of a video, with a 48 dp touch target.
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

interface ControlButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

export function ControlButton({ accessibilityLabel, onPress, children }: ControlButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 items-center justify-center active:opacity-60"
    >
      {children}
    </Pressable>
  );
}

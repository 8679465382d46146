// The time left to approve a payment prompt, inside a ring that empties. At zero it shows a spinner.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useColors } from '../../hooks/useColors';
import { formatClock } from '../../utils/duration';
import { APPROVAL_WINDOW_SEC } from '../../utils/purchaseState';

const SIZE = 96;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function CountdownRing({ remainingSec }: { remainingSec: number }) {
  const { t } = useTranslation('checkout');
  const colors = useColors();
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View
      accessible
      role="timer"
      aria-label={t('waiting.timeLeft', { time: formatClock(remainingSec) })}
      className="items-center justify-center self-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.surfaceVariant} />
        <Circle
          {...circleProps}
          stroke={colors.primary}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - Math.min(1, remainingSec / APPROVAL_WINDOW_SEC))}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {remainingSec > 0 ? (
        <Text variant="title" maxFontSizeMultiplier={1.2} style={{ fontVariant: ['tabular-nums'] }}>
          {formatClock(remainingSec)}
        </Text>
      ) : (
        <Spinner size="large" />
      )}
    </View>
  );
}

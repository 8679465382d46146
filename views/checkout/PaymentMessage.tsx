// The centred title and sentence of a payment's state.
import { View } from 'react-native';

import { Text } from '../../components/Text';

export function PaymentMessage({ title, message }: { title: string; message: string }) {
  return (
    <View aria-live="polite" className="gap-2">
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" className="text-center">
        {message}
      </Text>
    </View>
  );
}

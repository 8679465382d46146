// A card of rows with a hairline between them.
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function ListGroup({ className, children }: { className?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={className}>
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-outline' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}

// The user's name, phone number, district and enterprises, with a button to edit them.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatPhone } from '../../utils/phone';
import { joinMetadata } from '../../utils/text';

export function ProfileCard({ user, onEdit }: { user: User; onEdit: () => void }) {
  const { t } = useTranslation(['profile', 'common']);
  const hasBadges = user.role !== 'learner' || user.enterprises.length > 0;
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Avatar name={user.name} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="section" numberOfLines={3}>
            {user.name}
          </Text>
          <Text variant="metadata">{joinMetadata(formatPhone(user.phone), user.district)}</Text>
        </View>
        <IconButton
          icon="pencil"
          variant="tonal"
          accessibilityLabel={t('edit.title')}
          onPress={onEdit}
          className="-mr-1"
        />
      </View>
      {hasBadges && (
        <View className="flex-row flex-wrap gap-2">
          {user.role !== 'learner' && (
            <Badge tone="success" icon="checkmark-circle" label={t(`roles.${user.role}`)} />
          )}
          {user.enterprises.map((enterprise) => (
            <Badge key={enterprise} label={t(`common:categories.${enterprise}`)} />
          ))}
        </View>
      )}
    </Card>
  );
}

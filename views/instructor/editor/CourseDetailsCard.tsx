// The course's thumbnail, title, price and share per sale. A press opens the details form.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RemoteImage } from '../../../components/RemoteImage';
import { Text } from '../../../components/Text';
import { calculateShareUgx } from '../../../utils/earnings';
import { formatUgx } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';
import { useEditor } from './editorContext';

export function CourseDetailsCard() {
  const { t } = useTranslation(['instructor', 'common']);
  const navigation = useNavigation();
  const { course, content, isEditable } = useEditor();
  const { title, category, priceUgx } = content.details;

  return (
    <Card>
      <ListRow
        leading={
          <RemoteImage url={course.revision.thumbnail?.smallUrl} className="-ml-1 h-16 w-16 rounded-chip" />
        }
        title={title}
        titleWeight="semibold"
        numberOfLines={3}
        subtitle={joinMetadata(t(`common:categories.${category}`), formatUgx(priceUgx))}
        hasChevron={isEditable}
        onPress={
          isEditable ? () => navigation.navigate('CourseDetailsForm', { courseId: course.id }) : undefined
        }
      >
        <Text variant="metadata" color="primary">
          {t('details.share', { amount: formatUgx(calculateShareUgx(priceUgx)) })}
        </Text>
      </ListRow>
    </Card>
  );
}

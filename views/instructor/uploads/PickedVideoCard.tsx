// The length and size of a picked video, with a way to pick another.
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Illustration } from '../../../components/Illustration';
import { ListRow } from '../../../components/ListRow';
import { formatClock } from '../../../utils/duration';
import { formatBytes } from '../../../utils/numbers';
import { joinMetadata } from '../../../utils/text';
import type { CheckedVideo } from './VideoSourceOptions';

export function PickedVideoCard({ video, onChange }: { video: CheckedVideo; onChange: () => void }) {
  const { t } = useTranslation('instructor');
  return (
    <Card>
      <ListRow
        leading={<Illustration name="video" size={48} />}
        title={t('video.picked')}
        titleWeight="semibold"
        subtitle={joinMetadata(
          video.durationSec > 0 && formatClock(video.durationSec),
          formatBytes(video.sizeBytes),
        )}
        trailing={<Button variant="text" size="compact" label={t('change')} onPress={onChange} />}
      />
    </Card>
  );
}

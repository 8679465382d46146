// The support phone number and email address, where the server has them configured.
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useClientConfig } from '../../hooks/useClientConfig';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatPhone } from '../../utils/phone';

export function SupportContacts() {
  const { t } = useTranslation('profile');
  const openUrl = useOpenUrl();
  const { supportPhone, supportEmail } = useClientConfig().data ?? {};
  if (!supportPhone && !supportEmail) return null;

  return (
    <ListGroup>
      {!!supportPhone && (
        <ListRow
          icon="call-outline"
          title={t('support.call')}
          subtitle={formatPhone(supportPhone)}
          onPress={() => openUrl(`tel:${supportPhone}`)}
        />
      )}
      {!!supportEmail && (
        <ListRow
          icon="mail-outline"
          title={t('support.email')}
          subtitle={supportEmail}
          onPress={() => openUrl(`mailto:${supportEmail}`)}
        />
      )}
    </ListGroup>
  );
}

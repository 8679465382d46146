// What an instructor earns and promises, above a first application.
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../../components/Illustration';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

const TERMS = [
  { name: 'share', illustration: 'money' },
  { name: 'review', illustration: 'video' },
  { name: 'answers', illustration: 'chat' },
] as const;

export function TeachingTerms() {
  const { t } = useTranslation('instructor');
  return (
    <ListGroup>
      {TERMS.map(({ name, illustration }) => (
        <ListRow
          key={name}
          leading={<Illustration name={illustration} size={40} />}
          title={t(`application.terms.${name}.title`)}
          titleWeight="semibold"
          subtitle={t(`application.terms.${name}.detail`)}
        />
      ))}
    </ListGroup>
  );
}

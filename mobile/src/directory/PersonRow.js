import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar.js';
import { Row } from '../components/Row.js';

/** A colleague, leading to their page. Outside the tree, `withUnit` says where they work. */
export function PersonRow({ person, withUnit, style }) {
  const { t } = useTranslation();
  const { id, name, title, unit, extension } = person;
  const detail = withUnit ? unit : extension && t('directory.shortExtension', { extension });
  return (
    <Row
      leading={<Avatar name={name} size={42} />}
      title={name}
      subtitle={[title, detail].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/directory/${id}`)}
      style={style}
    />
  );
}

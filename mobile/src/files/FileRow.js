import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Row } from '../components/Row.js';
import { useFormat } from '../i18n/useFormat.js';
import { FileSquare } from './FileSquare.js';

export function FileRow({ file, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    !file.isFolder && format.bytes(file.size),
    file.modifiedAt && format.shortDate(file.modifiedAt),
    file.path?.slice(0, -file.name.length - 1),
  ];
  const lock = file.encrypted && (
    <View role="img" aria-label={t('files.encrypted')}>
      <Icon name="lock-outline" size={20} tone="secondary" />
    </View>
  );
  return (
    <Row
      leading={<FileSquare file={file} />}
      title={file.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={lock}
      chevron={file.isFolder}
      {...props}
    />
  );
}

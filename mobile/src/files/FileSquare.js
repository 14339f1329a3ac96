import { fileKindOf } from '@inro/rules/files.js';
import { IconSquare } from '../components/Icon.js';

const LOOKS = {
  folder: { icon: 'folder-outline', tint: 'orange' },
  document: { icon: 'file-document-outline', tint: 'blue' },
  sheet: { icon: 'file-table-outline', tint: 'teal' },
  slides: { icon: 'presentation', tint: 'orange' },
  pdf: { icon: 'file-pdf-box', tint: 'rose' },
  text: { icon: 'text-long', tint: 'steel' },
  image: { icon: 'image-outline', tint: 'violet' },
  scan: { icon: 'scanner', tint: 'violet' },
  archive: { icon: 'folder-zip-outline', tint: 'steel' },
  other: { icon: 'file-outline', tint: 'steel' },
};

export const FileSquare = ({ file, size }) => <IconSquare {...LOOKS[fileKindOf(file)]} size={size} />;

import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// What Windows and Excel save in Japan and Europe. Among all encodings, a short file is too often mistaken.
const CODE_PAGES = ['cp932', 'cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1257'];
const WHOLE_FILE_AS_SAVED = {
  includeEncodings: ['ascii', 'utf-8', 'utf-16-be', 'utf-16-le', ...CODE_PAGES],
  compatNames: false,
  maxBytes: Number.MAX_SAFE_INTEGER,
};

/** `{text, encoding}` of a file, or null if it is not text or the encoding given is unknown. */
export const decodeText = (bytes, encoding = chardet.detect(bytes, WHOLE_FILE_AS_SAVED).encoding) =>
  iconv.encodingExists(encoding) ? { text: iconv.decode(bytes, encoding), encoding } : null;

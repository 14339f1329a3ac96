const EXTENSIONS = {
  document: 'doc docx docm dot dotx dotm odt ott odg rtf htm html',
  sheet: 'xls xlsx xlsm xlsb xlt xltx xltm ods ots csv tsv',
  slides: 'ppt pptx pptm pps ppsx ppsm pot potx odp otp',
  pdf: 'pdf',
  text: 'txt text log md json xml yaml yml ini ics vcf eml',
  image: 'jpg jpeg png gif webp avif heic heif svg',
  // Apart from images, because a fax has pages that redrawing it as one picture would lose.
  scan: 'tif tiff',
  archive: 'zip 7z',
};

const KINDS = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, list]) => list.split(' ').map((extension) => [extension, kind])),
);

export const extensionOf = (name) => /\.([^.]+)$/.exec(name)?.[1].trim().toLowerCase() ?? '';

/** What a file's name says that it is: a key of EXTENSIONS, `folder` or `other`. */
export function fileKindOf({ name, mime = '', isFolder }) {
  if (isFolder) return 'folder';
  return KINDS.get(extensionOf(name)) ?? KINDS.get(mime.split('/')[1]) ?? 'other';
}

export const fileSorts = ['name', 'newest', 'largest'];

/** The widths in pixels at which the Viewer draws a page. */
export const pageWidths = [1080, 2160, 4096];

export const isUnderWay = (job) => job?.status === 'queued' || job?.status === 'converting';

export const connectors = {
  title: 'アカウントを接続',
  hint: '{{name}}に一度だけサインインします。アカウントはサーバーで暗号化して保管され、端末には残りません。',
  unnamed: '社内システム',
  connect: '接続',
};

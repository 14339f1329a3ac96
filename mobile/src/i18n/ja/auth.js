export const auth = {
  promise: '仕事のすべてを、端末に何も残さずに。',
  companyCode: '会社コード',
  email: 'メールアドレス',
  password: 'パスワード',
  required: '入力してください。',
  signIn: 'サインイン',
};

export const home = {
  greeting: {
    morning: 'おはよう、{{name}}さん',
    afternoon: 'こんにちは、{{name}}さん',
    evening: 'こんばんは、{{name}}さん',
  },
};

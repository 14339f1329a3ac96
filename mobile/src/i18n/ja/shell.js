export const shell = {
  menu: { title: 'ジェスチャーメニュー', hint: 'スライドして離すか、タップで移動' },
  withdrawn: '{{name}}は利用できません',
};

export const shell = {
  menu: { title: 'Gesture menu', hint: 'Slide to a place and let go, or tap it' },
  withdrawn: '{{name}} is not available',
};

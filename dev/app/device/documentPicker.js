/** The browser's file chooser plays the phone's. */
export const documentPickerStandIns = () => ({
  documentPicker: {
    pick: ({ imagesOnly }) =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = imagesOnly ? 'image/*' : '';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const [file] = input.files;
          resolve({ name: file.name, size: file.size, part: file });
        };
        input.click();
      }),
  },
});

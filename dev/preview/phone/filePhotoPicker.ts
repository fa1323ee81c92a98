import type {PhotoPicker} from '../../../src/native/phone/PhotoPicker';

export const filePhotoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? {file, byteCount: file.size} : null);
      };
      input.click();
    }),
};

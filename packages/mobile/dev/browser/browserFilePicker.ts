// Stands in for the document and photo pickers with a file input.
import type { FilePicker, PickedImage } from '../../src/adapters/dependencies';

function pickFile(acceptedTypes: string): Promise<PickedImage | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  return new Promise(resolve => {
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              formPart: file,
              uri: URL.createObjectURL(file),
            }
          : null,
      );
    };
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickDocument: () => pickFile('.csv,.xlsx,.ics'),
  pickImage: () => pickFile('image/*'),
};

// The system's document and photo pickers. Neither needs a runtime permission.
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { FilePicker, PickedFile, PickedImage } from '../dependencies';

const MAXIMUM_IMAGE_SIZE_PX = 1600;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

function getDocumentTypes(): string[] {
  // Android's providers often label a CSV file as Excel or as unknown.
  const platformTypes =
    Platform.OS === 'ios'
      ? ['com.apple.ical.ics']
      : ['text/calendar', types.xls, UNKNOWN_MIME_TYPE];
  return [types.csv, types.plainText, types.xlsx, ...platformTypes].flat();
}

async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ mode: 'import', type: getDocumentTypes() });
    const name = file.name ?? 'document';
    // Android fails an upload whose part has no MIME type.
    const type = file.type ?? UNKNOWN_MIME_TYPE;
    return {
      name,
      sizeBytes: file.size,
      formPart: { uri: file.uri, name, type },
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function pickImage(): Promise<PickedImage | null> {
  const { assets, didCancel, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    maxWidth: MAXIMUM_IMAGE_SIZE_PX,
    maxHeight: MAXIMUM_IMAGE_SIZE_PX,
    // Below 1, both platforms re-encode HEIC as JPEG.
    quality: 0.8,
  });
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(`The image picker failed with errorCode=${errorCode}.`);
  }
  // Android keeps the HEIC name and type after re-encoding.
  const format = asset.type === 'image/png' ? 'png' : 'jpeg';
  const name = `photo.${format}`;
  return {
    name,
    uri: asset.uri,
    sizeBytes: asset.fileSize ?? null,
    formPart: { uri: asset.uri, name, type: `image/${format}` },
  };
}

export const filePicker: FilePicker = { pickDocument, pickImage };

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { showToast } from '../components/Toasts';
import { t } from '../i18n';

const LONGEST_SIDE = 1600;

export type PhotoSource = 'camera' | 'selfie' | 'library';

/** Also turns HEIC into JPEG, which the server can read. */
async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

async function choose(
  source: PhotoSource,
  limit: number,
): Promise<ImagePicker.ImagePickerAsset[] | null> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets;
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    showToast(t('common.photo.cameraDenied'), 'danger');
    return null;
  }
  const cameraType =
    source === 'selfie' ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
  return (await ImagePicker.launchCameraAsync({ cameraType })).assets;
}

/** The local addresses of small JPEGs. Empty if the person cancels, or was told why not. */
export async function pickPhotos(source: PhotoSource, limit = 1): Promise<string[]> {
  try {
    const chosen = (await choose(source, limit)) ?? [];
    return await Promise.all(chosen.slice(0, limit).map(shrink));
  } catch {
    showToast(t('errors.NOT_A_PHOTO'), 'danger');
    return [];
  }
}

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { showToast } from '../components/Toasts';
import { t } from '../i18n';
import { onSessionEnd } from '../storage/session';
import { forgetPhotos } from './forgetPhotos';

const LONGEST_SIDE = 1600;

export type PhotoSource = 'camera' | 'selfie' | 'library';

/** Also turns HEIC into JPEG, which the server can read. */
async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  editor.release();
  image.release();
  return saved.uri;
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
    const uris: string[] = [];
    // One at a time: a few full-size photos in memory together would close the app on a cheap phone.
    for (const photo of chosen.slice(0, limit)) uris.push(await shrink(photo));
    return uris;
  } catch {
    showToast(t('errors.NOT_A_PHOTO'), 'danger');
    return [];
  }
}

onSessionEnd(forgetPhotos);

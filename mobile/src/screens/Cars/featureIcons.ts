import type { CarFeature } from '@intercity/domain/cars';
import type { IconName } from '../../components/Icon';

export const FEATURE_ICONS: Record<CarFeature, IconName> = {
  air_conditioning: 'snow-outline',
  bluetooth: 'bluetooth',
  usb_charger: 'battery-charging-outline',
  rear_camera: 'videocam-outline',
  cruise_control: 'speedometer-outline',
  navigation: 'navigate-outline',
  child_seat: 'happy-outline',
  sunroof: 'sunny-outline',
  roof_rack: 'briefcase-outline',
  four_wheel_drive: 'trail-sign-outline',
};

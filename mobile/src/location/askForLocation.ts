import { confirm } from '../components/ConfirmModal';
import { t } from '../i18n';
import { REMEDY, requestLocationAccess } from './access';

/** Whether the driver's position can be shared. When it cannot, they have been told why. */
export async function askForLocation(): Promise<boolean> {
  const access = await requestLocationAccess();
  if (access === 'granted') return true;
  const wantsToAllow = await confirm({
    title: t('tracking.permission.title'),
    message: t(`tracking.permission.${access}`),
    confirmLabel: t(REMEDY.label),
  });
  if (wantsToAllow) await REMEDY.open();
  return false;
}

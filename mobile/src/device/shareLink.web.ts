import { showToast } from '../components/Toasts';
import { t } from '../i18n';

export async function shareLink(message: string, url: string): Promise<void> {
  await navigator.clipboard.writeText(`${message}\n${url}`);
  showToast(t('common.linkCopied'));
}

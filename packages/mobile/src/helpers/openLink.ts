import { t } from 'i18next';
import { getDevice } from '../context/deviceServices';
import { showToast } from '../stores/toastStore';

/** Opens `url` in another app, and tells the user if that fails. */
export function openLink(url: string): void {
  getDevice()
    .openUrl(url)
    .catch(() => showToast(t('common.cannotOpenLink')));
}

export function dialPhoneNumber(phoneNumber: string): void {
  openLink(`tel:${phoneNumber}`);
}

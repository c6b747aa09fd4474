import { Linking } from 'react-native';
import { showToast } from '../components/overlays/toasts';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: 'No app on this device can open that' }));
}

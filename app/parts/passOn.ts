import { showToast } from '../components/overlays/toasts';
import { copyText, type SharedFile, shareFile, shareText } from '../services/sharing';

const sayCopied = () => showToast({ message: 'Copied' });
const sayFailed = () => showToast({ message: 'That did not work. Try again.' });

export function copyAndSaySo(text: string): void {
  copyText(text).then(sayCopied, sayFailed);
}

export function shareAndSaySo(text: string): void {
  shareText(text).then((how) => how === 'copied' && sayCopied(), sayFailed);
}

export function shareAsFile(file: SharedFile): void {
  shareFile(file).catch(sayFailed);
}

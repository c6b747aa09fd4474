import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Opens the share sheet. A browser has none to rely on, so there the text is copied. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') {
    await copyText(text);
    return 'copied';
  }
  await Share.share({ message: text });
  return 'shared';
}

const fileTypes = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};

export interface SharedFile {
  /** Any text; only its letters and digits reach the file name. */
  title: string;
  type: keyof typeof fileTypes;
  text: string;
}

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** A file outlives its share sheet, since on Android the receiving app may read it later. */
export function eraseSharedFile(): void {
  if (Platform.OS !== 'web' && sharedFolder().exists) sharedFolder().delete();
}

/** Hands a text file to the share sheet, or in a browser downloads it. */
export async function shareFile({ title, type, text }: SharedFile): Promise<void> {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Wayhuddle'];
  const name = `${words.join('-')}.${type}`;
  if (Platform.OS === 'web') {
    const href = URL.createObjectURL(new Blob([text], { type: fileTypes[type].mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return;
  }
  eraseSharedFile();
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, fileTypes[type]);
}

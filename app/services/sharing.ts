import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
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
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, fileTypes[type]);
}

import { Share } from 'react-native';

/** Hands a text to mail, notes or files, through the phone's own share sheet. */
export async function shareText(title: string, text: string): Promise<void> {
  await Share.share({ title, message: text }, { subject: title });
}

export async function readClipboard(): Promise<string> {
  try {
    return await navigator.clipboard.readText();
  } catch {
    // Refused by the user, or missing on a page served without HTTPS.
    return '';
  }
}

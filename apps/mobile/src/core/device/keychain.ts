import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const entry = (name: string): { service: string } => ({
  service: `cargo-ride.${name}`,
});

export async function readSecret(name: string): Promise<string | null> {
  const found = await getGenericPassword(entry(name));
  return found ? found.password : null;
}

export async function writeSecret(name: string, secret: string): Promise<void> {
  await setGenericPassword(name, secret, {
    ...entry(name),
    // A driver's tokens are renewed while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearSecret(name: string): Promise<void> {
  await resetGenericPassword(entry(name));
}

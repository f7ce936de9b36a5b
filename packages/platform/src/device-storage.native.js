import { getRandomBytes } from 'expo-crypto'
import { MMKVLoader } from 'react-native-mmkv-storage'

// MMKV stores the first launch's key in the keychain and reuses it. Its own key generator uses
// Math.random. Twelve bytes encode to the 16 characters that it accepts.
const firstLaunchKey = btoa(String.fromCharCode(...getRandomBytes(12)))
const mmkv = new MMKVLoader().encryptWithCustomKey(firstLaunchKey, true).initialize()

/** Synchronous string storage for the offline cache and the outbox. */
export const deviceStorage = {
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.setString(key, value),
  removeItem: (key) => mmkv.removeItem(key),
}

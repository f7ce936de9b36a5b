import { MMKVLoader } from 'react-native-mmkv-storage'

const mmkv = new MMKVLoader().withEncryption().initialize()

/** Synchronous string storage for the offline cache and the outbox. */
export const deviceStorage = {
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.setString(key, value),
  removeItem: (key) => mmkv.removeItem(key),
}

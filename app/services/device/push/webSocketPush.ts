import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Permissions } from '../permissions/permissions';
import type { Push } from './push';
import { openPushSocket } from './pushSocket';

const TOKEN_BYTE_COUNT = 32;

/** Android reports a refused permission as 'requestable', so the last answer is stored. */
const ANSWER_STORAGE_KEY = 'push.permissionAnswer';

function generateToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** Receives messages from the server's WebSocket, and therefore only while the app is open. */
export function createWebSocketPush(apiUrl: string, permissions: Permissions): Push {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/push`;
  let token = generateToken();

  return {
    async requestPermission() {
      const isGranted = (await permissions.requestPermission('notifications')) === 'granted';
      await AsyncStorage.setItem(ANSWER_STORAGE_KEY, isGranted ? 'granted' : 'refused');
      return isGranted;
    },
    async isPermissionRefused() {
      const status = await permissions.checkPermission('notifications');
      if (status === 'requestable') {
        return (await AsyncStorage.getItem(ANSWER_STORAGE_KEY)) === 'refused';
      }
      return status === 'blocked';
    },
    getToken: () => Promise.resolve(token),
    deleteToken() {
      token = generateToken();
    },
    onMessage: listener => openPushSocket(socketUrl, token, listener),
  };
}

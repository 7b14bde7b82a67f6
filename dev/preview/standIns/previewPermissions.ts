import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../app/services/device/permissions/permissions';
import { showSystemDialog } from '../systemDialog';

const PROMPTS: Record<PermissionName, string> = {
  location: 'Allow Qareeb to use your location?',
  speech: 'Allow Qareeb to use the microphone?',
  notifications: 'Allow Qareeb to send you notifications?',
};

function readStatus(name: PermissionName): PermissionStatus {
  return (localStorage.getItem(`permission.${name}`) ?? 'requestable') as PermissionStatus;
}

async function promptForPermission(name: PermissionName): Promise<PermissionStatus> {
  const answer = await showSystemDialog(PROMPTS[name], ['Allow', "Don't allow"]);
  localStorage.setItem(`permission.${name}`, answer === 'Allow' ? 'granted' : 'blocked');
  return readStatus(name);
}

export const previewPermissions: Permissions = {
  checkPermission: async name => readStatus(name),

  // Unlike a phone, this prompts again after a denial, which makes every request that the app sends visible.
  requestPermission: async name => (readStatus(name) === 'granted' ? 'granted' : promptForPermission(name)),

  async openSettings() {
    for (const name of Object.keys(PROMPTS) as PermissionName[]) {
      if (readStatus(name) === 'blocked') {
        await promptForPermission(name);
      }
    }
    // AppState reports this as the return from the system settings to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

import { useLinks } from '@/features/app-shell/useLinks';
import { selectNotificationPermission } from '@/state/alerts';
import { requestNotificationPermission } from '@/state/alertsSync';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

/** The way to change the notification permission: the system's prompt, or else its settings. */
export function usePermissionAction() {
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useLinks();
  return useAppSelector(selectNotificationPermission) === 'requestable'
    ? { label: 'Allow', onPress: () => void dispatch(requestNotificationPermission()) }
    : { label: 'Turn on', onPress: openSystemSettings };
}

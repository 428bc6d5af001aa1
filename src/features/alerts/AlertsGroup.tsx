import { SwitchRow } from '@/components/SwitchRow';
import { LinkRow } from '@/features/settings/LinkRow';
import { RowGroup } from '@/features/settings/RowGroup';
import { RowIcon } from '@/features/settings/RowIcon';
import type { NotificationPermission } from '@/services/notifications';
import { selectNotificationPermission } from '@/state/alerts';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectSettings, updateSettings } from '@/state/settings';

import { AlertStatusRow } from './AlertStatusRow';
import { usePermissionAction } from './usePermissionAction';

const PERMISSION_DESCRIPTIONS: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  requestable: 'Not allowed yet',
  denied: 'Off in your phone’s settings',
};

export function AlertsGroup() {
  const dispatch = useAppDispatch();
  const { alertsEnabled } = useAppSelector(selectSettings);
  const permission = useAppSelector(selectNotificationPermission);
  const permissionAction = usePermissionAction();
  return (
    <RowGroup title="Alerts">
      <SwitchRow
        title="Storm alerts"
        description="Up to a day’s notice of a storm, even when Ovalis is closed"
        leading={<RowIcon name="flash-outline" />}
        value={alertsEnabled}
        onValueChange={(value) => dispatch(updateSettings({ alertsEnabled: value }))}
      />
      <AlertStatusRow />
      <LinkRow
        icon="notifications-outline"
        title="Notification permission"
        description={permission ? PERMISSION_DESCRIPTIONS[permission] : 'Checking…'}
        isExternal={permission !== 'requestable'}
        onPress={permissionAction.onPress}
      />
    </RowGroup>
  );
}

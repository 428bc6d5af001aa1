import { Icon, type IconName } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';

import { RowIcon } from './RowIcon';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'description'> {
  icon?: IconName;
  /** True when `onPress` leaves the app. */
  isExternal?: boolean;
  onPress: () => void;
}

export function LinkRow({ icon, isExternal = false, ...rowProps }: LinkRowProps) {
  return (
    <ListRow
      {...rowProps}
      role={isExternal ? 'link' : 'button'}
      leading={icon && <RowIcon name={icon} />}
      trailing={
        <Icon
          name={isExternal ? 'open-outline' : 'chevron-forward'}
          size={18}
          color="textSecondary"
        />
      }
    />
  );
}

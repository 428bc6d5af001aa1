import { useLinks } from '@/features/app-shell/useLinks';
import { LinkRow } from '@/features/settings/LinkRow';
import { RowGroup } from '@/features/settings/RowGroup';

import { CREDIT_GROUPS } from './credits';

export function CreditGroups() {
  const { openUrl } = useLinks();
  return CREDIT_GROUPS.map((group) => (
    <RowGroup key={group.title} title={group.title}>
      {group.credits.map(({ title, attribution, url }) => (
        <LinkRow
          key={title}
          title={title}
          description={attribution}
          isExternal
          onPress={() => openUrl(url)}
        />
      ))}
    </RowGroup>
  ));
}

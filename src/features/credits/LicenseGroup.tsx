import { useState } from 'react';

import { useLinks } from '@/features/app-shell/useLinks';
import { LinkRow } from '@/features/settings/LinkRow';
import { RowGroup } from '@/features/settings/RowGroup';
import licenses from '@assets/data/licenses.json';

import { type License, LicenseSheet } from './LicenseSheet';

/** This licence asks for a link instead of a copy of its text. */
const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

export function LicenseGroup() {
  const { openUrl } = useLinks();
  const [selectedLicense, setSelectedLicense] = useState<License | null>(null);
  return (
    <>
      <RowGroup title="Licences">
        {licenses.map((license) => (
          <LinkRow
            key={license.name}
            title={license.name}
            description={license.works.map((work) => work.name).join(', ')}
            onPress={() => setSelectedLicense(license)}
          />
        ))}
        <LinkRow
          title="Creative Commons Attribution 4.0"
          description="Place names, planet pictures"
          isExternal
          onPress={() => openUrl(CC_BY_URL)}
        />
      </RowGroup>
      {selectedLicense && (
        <LicenseSheet license={selectedLicense} onClose={() => setSelectedLicense(null)} />
      )}
    </>
  );
}

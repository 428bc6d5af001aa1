import { BackBar } from '@/components/BackBar';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { CreditGroups } from '@/features/credits/CreditGroups';
import { LicenseGroup } from '@/features/credits/LicenseGroup';

export function CreditsScreen() {
  return (
    <ScreenBackground>
      <BackBar />
      <ScreenScrollView>
        <ScreenTitle overline="With thanks" title="Sources and credits" />
        <CreditGroups />
        <LicenseGroup />
      </ScreenScrollView>
    </ScreenBackground>
  );
}

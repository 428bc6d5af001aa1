import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { WordmarkBar } from '@/components/WordmarkBar';
import { AlertBanners } from '@/features/alerts/AlertBanners';
import { AlertsGroup } from '@/features/alerts/AlertsGroup';
import { ThresholdGroup } from '@/features/alerts/ThresholdGroup';
import { StorageBanners } from '@/features/app-shell/StorageBanners';
import { DisplayGroup } from '@/features/settings/DisplayGroup';
import { HelpGroup } from '@/features/settings/HelpGroup';
import { VersionFooter } from '@/features/settings/VersionFooter';

export function SettingsScreen() {
  return (
    <ScreenBackground>
      <WordmarkBar />
      <ScreenScrollView>
        <ScreenTitle overline="On this phone" title="Settings" />
        <StorageBanners />
        <AlertBanners />
        <AlertsGroup />
        <ThresholdGroup />
        <DisplayGroup />
        <HelpGroup />
        <VersionFooter />
      </ScreenScrollView>
    </ScreenBackground>
  );
}

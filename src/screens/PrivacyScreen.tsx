import { BackBar } from '@/components/BackBar';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { ScreenTitle } from '@/components/ScreenTitle';
import { PrivacyCard } from '@/features/settings/PrivacyCard';
import { PRIVACY_TOPICS } from '@/features/settings/privacyTopics';

export function PrivacyScreen() {
  return (
    <ScreenBackground>
      <BackBar />
      <ScreenScrollView>
        <ScreenTitle overline="Privacy" title="What leaves your phone" />
        {PRIVACY_TOPICS.map((topic) => (
          <PrivacyCard key={topic.title} {...topic} />
        ))}
      </ScreenScrollView>
    </ScreenBackground>
  );
}

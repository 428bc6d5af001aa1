import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { ObserverActions } from '@/features/observer/ObserverActions';

/** Replaces the Tonight card until there is an observer. */
export function ObserverPromptCard() {
  return (
    <Card isAccented>
      <CardHeader title="Tonight" />
      <AppText variant="headline">Will you see the aurora?</AppText>
      <AppText color="textSecondary">
        Choose a place to get tonight’s chance, the best hours and where to look.
      </AppText>
      <ObserverActions />
    </Card>
  );
}

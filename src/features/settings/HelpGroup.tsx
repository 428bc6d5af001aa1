import { useNavigation } from '@react-navigation/native';

import { LinkRow } from './LinkRow';
import { RowGroup } from './RowGroup';

export function HelpGroup() {
  const navigation = useNavigation();
  return (
    <RowGroup title="Help and credits">
      <LinkRow
        icon="play-outline"
        title="Demonstration video"
        description="A short tour, with captions"
        onPress={() => navigation.navigate('DemoVideo')}
      />
      <LinkRow
        icon="shield-checkmark-outline"
        title="What leaves your phone"
        description="Who receives what, and when"
        onPress={() => navigation.navigate('Privacy')}
      />
      <LinkRow
        icon="library-outline"
        title="Data sources and credits"
        description="Forecasts, models, stars and licences"
        onPress={() => navigation.navigate('Credits')}
      />
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';

import { LinkRow } from './LinkRow';
import { RowGroup } from './RowGroup';

export function HelpGroup() {
  const navigation = useNavigation();
  return (
    <RowGroup title="Help and credits">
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

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/IconButton';
import { ScreenBackground } from '@/components/ScreenBackground';
import { WordmarkBar } from '@/components/WordmarkBar';
import { StationList } from '@/features/stations/StationList';
import { UndoBars } from '@/features/stations/UndoBars';

export function StationsScreen() {
  const navigation = useNavigation();
  return (
    <ScreenBackground>
      <WordmarkBar>
        <IconButton
          icon="add"
          label="Add station"
          isFilled
          onPress={() => navigation.navigate('StationEditor')}
        />
      </WordmarkBar>
      <StationList />
      <UndoBars />
    </ScreenBackground>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';

import { CampIllustration } from './CampIllustration';

export function EmptyStations() {
  const navigation = useNavigation();
  return (
    <MessageState
      picture={<CampIllustration />}
      title="Add your first ground station"
      message="Save the places you watch from, and see tonight’s chance at each."
    >
      <Button label="Add a place" icon="add" onPress={() => navigation.navigate('StationEditor')} />
    </MessageState>
  );
}

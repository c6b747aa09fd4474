import type { Message } from '@wayhuddle/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { attempt } from '../../../data/attempt';
import { retrySending } from '../../../data/messages';
import { useChat } from '../ChatContext';
import { askToDelete } from '../messageActions';

export function FailedActions({ message, style }: { message: Message; style: StyleProp<ViewStyle> }) {
  const { tripId } = useChat();
  return (
    <View style={style}>
      <Button
        small
        variant="quietDanger"
        label="Delete"
        onPress={() => attempt(askToDelete(tripId, message))}
      />
      <Button small variant="secondary" icon={RotateCw} label="Retry" onPress={() => retrySending(tripId)} />
    </View>
  );
}

import { reloadAppAsync } from 'expo';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function CrashScreen() {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        hint="Your trips, and anything still waiting to send, are kept on this device."
      >
        <Button label="Restart Wayhuddle" icon={RotateCw} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </Screen>
  );
}

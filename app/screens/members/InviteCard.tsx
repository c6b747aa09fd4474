import {
  DAY_MS,
  type Invite,
  INVITE_LIFE_MS,
  localDay,
  maxCount,
  showInviteCode,
  type Trip,
} from '@wayhuddle/domain';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/inputs/ErrorText';
import { Text } from '../../components/Text';
import { dayLabel, instantLabel } from '../../locale/dates';
import { copyAndSaySo, shareAndSaySo } from '../../parts/passOn';
import { space } from '../../theme/metrics';
import { useInvite } from './useInvite';

export function InviteCard({ trip }: { trip: Trip }) {
  const { invite, create, revoke, tryAgain } = useInvite(trip);
  const isFull = trip.memberIds.length >= maxCount.members;
  return (
    <Card padded style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        Invite friends
      </Text>
      {isFull && <Text tone="warning">This trip is full: it holds at most {maxCount.members} members.</Text>}
      {invite === 'unreachable' ? (
        <>
          <Text tone="muted">
            Needs connection. The code is kept on the server, so that it can be revoked.
          </Text>
          <Button variant="secondary" label="Try again" onPress={tryAgain} />
        </>
      ) : invite === 'loading' || invite === null ? (
        <>
          <Text tone="muted">Anyone with the code can join for {INVITE_LIFE_MS / DAY_MS} days.</Text>
          <ErrorText message={create.error} />
          <Button
            label="Generate invite code"
            icon={KeyRound}
            disabled={invite === 'loading'}
            busy={create.busy}
            onPress={() => create.run()}
          />
        </>
      ) : (
        <>
          <LiveCode invite={invite} tripName={trip.name} />
          <ErrorText message={revoke.error} />
          <Button variant="quietDanger" label="Revoke" busy={revoke.busy} onPress={() => revoke.run()} />
        </>
      )}
    </Card>
  );
}

function LiveCode({ invite, tripName }: { invite: Invite; tripName: string }) {
  const code = showInviteCode(invite.code);
  const invitation = `Join “${tripName}” on Wayhuddle. Tap “Join with code” and enter ${code}`;
  return (
    <>
      <View>
        <Text testID="invite-code" selectable weight="bold" style={styles.code}>
          {code}
        </Text>
        <Text variant="small" tone="muted">
          Works until {dayLabel(localDay(invite.expiresAt))} at {instantLabel(invite.expiresAt)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Copy"
          icon={Copy}
          style={styles.button}
          onPress={() => copyAndSaySo(code)}
        />
        <Button label="Share" icon={Share} style={styles.button} onPress={() => shareAndSaySo(invitation)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  code: { fontSize: 32, lineHeight: 40, letterSpacing: 3 },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});

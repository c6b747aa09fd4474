import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { HeaderBar } from '../../components/HeaderBar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { attempt } from '../../data/attempt';
import { operatorLinks, useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { openLink } from '../../parts/openLink';
import { SyncStrip } from '../../parts/SyncStrip';
import { space } from '../../theme/metrics';
import { askToDeleteAccount, askToSignOut } from './accountExits';
import { BlockedPeople } from './BlockedPeople';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const profile = useProfile();
  const { terms, privacy, support } = operatorLinks();
  const edit = () => navigation.navigate('ProfileEditor');
  return (
    <Screen
      scroll
      header={
        <>
          <HeaderBar title="Settings" subtitle={profile?.email} onBack={navigation.goBack} />
          <SyncStrip />
        </>
      }
    >
      <SectionHeading title="Profile" style={styles.first} />
      <Card divided>
        <ListRow title="Display name" trailing={profile?.displayName} chevron onPress={edit} />
        <ListRow title="Home currency" trailing={profile?.homeCurrency} chevron onPress={edit} />
      </Card>
      <BlockedPeople />
      <SectionHeading title="Help" />
      <Card divided>
        <ListRow role="link" title="Support" icon={LifeBuoy} chevron onPress={() => openLink(support)} />
        <ListRow role="link" title="Terms of use" icon={FileText} chevron onPress={() => openLink(terms)} />
        <ListRow role="link" title="Privacy policy" icon={Shield} chevron onPress={() => openLink(privacy)} />
      </Card>
      <SectionHeading title="Account" />
      <Card divided>
        <ListRow title="Sign out" icon={LogOut} onPress={() => attempt(askToSignOut())} />
        <ListRow
          title="Delete account"
          icon={Trash}
          destructive
          onPress={() => attempt(askToDeleteAccount())}
        />
      </Card>
      <Text variant="caption" tone="muted" align="center" style={styles.version}>
        Wayhuddle {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ first: { paddingTop: 0 }, version: { paddingTop: space.xl } });

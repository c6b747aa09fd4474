import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { RouteLine } from '../../components/RouteLine';
import { Text } from '../../components/Text';
import { attempt } from '../../data/attempt';
import { operatorLinks, updateProfile } from '../../data/profile';
import { signOut } from '../../data/session';
import { openLink } from '../../parts/openLink';
import { ProfileFields, useProfileForm } from '../../parts/ProfileForm';
import { useAction } from '../../parts/useAction';
import { space } from '../../theme/metrics';

export function ProfileSetupScreen() {
  const { control, handleSubmit } = useProfileForm();
  const save = useAction(handleSubmit((values) => updateProfile(values)));
  const { terms, privacy } = operatorLinks();

  return (
    <EditorScreen
      title="Set up your profile"
      actions={<Button variant="quiet" label="Sign out" onPress={() => attempt(signOut())} />}
      saveLabel="Continue"
      onSave={save.run}
      error={save.error}
    >
      <RouteLine progress={0.85} height={72} tone="text" style={styles.route} />
      <ProfileFields control={control} />
      <Text variant="small" tone="muted" align="center" style={styles.terms}>
        By continuing you accept the terms of use, which allow no abusive content, and the privacy policy.
      </Text>
      <View style={styles.links}>
        <Button small variant="secondary" label="Terms of use" onPress={() => openLink(terms)} />
        <Button small variant="secondary" label="Privacy policy" onPress={() => openLink(privacy)} />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  route: { marginHorizontal: -space.lg },
  terms: { marginTop: space.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
});

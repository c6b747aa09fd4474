import { changesBetween } from '@wayhuddle/domain';
import { EditorScreen } from '../../components/EditorScreen';
import { useLeaveGuard } from '../../components/hooks/useLeaveGuard';
import { updateProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileFields, useProfileForm } from '../../parts/ProfileForm';
import { useAction } from '../../parts/useAction';

export function ProfileEditor({ navigation }: ScreenProps<'ProfileEditor'>) {
  const { control, handleSubmit, formState } = useProfileForm();
  const { guard, leave } = useLeaveGuard(control);
  const save = useAction(
    handleSubmit(async (values) => {
      await updateProfile(changesBetween('users', formState.defaultValues ?? {}, values));
      leave();
    }),
  );
  return (
    <EditorScreen title="Your profile" onClose={navigation.goBack} onSave={save.run} error={save.error}>
      <ProfileFields control={control} />
      {guard}
    </EditorScreen>
  );
}

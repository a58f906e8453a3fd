import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ChildProfileFields } from '../../components/ChildProfileFields';
import { Dialog } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { showSuccessToast } from '../../components/toasts';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  childProfileChanged,
  selectProfile,
} from '../../state/profile/profileSlice';
import { childProfileSchema } from '../../utils/formSchemas';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { childName, age } = useSelector(selectProfile);
  const [blockedAction, setBlockedAction] = useState(null);
  const form = useValidatedForm({
    schema: childProfileSchema,
    defaultValues: { childName, age },
    onSubmit(childProfile) {
      dispatch(childProfileChanged(childProfile));
      form.resetForm(childProfile);
      showSuccessToast(t('profile.saved'));
    },
  });
  usePreventRemove(form.isDirty, ({ data }) => setBlockedAction(data.action));

  return (
    <Screen title={t('profile.title')}>
      <ChildProfileFields form={form} />
      <SubmitButton form={form} label={t('profile.save')} />
      {blockedAction && (
        <Dialog
          title={t('profile.discardTitle')}
          message={t('profile.discardMessage')}
          actions={[
            {
              label: t('profile.discard'),
              variant: 'danger',
              onPress: () => navigation.dispatch(blockedAction),
            },
          ]}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

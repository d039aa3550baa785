import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageSheet } from '../../components/sheet/useMessageSheet';

/**
 * Asks before Cancel, Android back or the iOS back gesture discards input.
 * Returns `closeForm(navigate)`, which leaves without asking.
 */
export function useUnsavedInputGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMessage = useMessageSheet();
  const isClosingRef = useRef(false);

  useEffect(() => {
    // useTapLinks reads this option and then leaves the screen open.
    navigation.setOptions({ hasUnsavedInput });
  }, [navigation, hasUnsavedInput]);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const resumeNavigation = () => navigation.dispatch(data.action);
    if (isClosingRef.current) {
      resumeNavigation();
      return;
    }
    showMessage({
      icon: faPen,
      title: t('tagEdit.discard.title'),
      body: t('tagEdit.discard.body'),
      action: {
        label: t('common.discard'),
        variant: 'destructive',
        onPress: resumeNavigation,
      },
      closeLabel: t('tagEdit.discard.keepEditing'),
    });
  });

  return function closeForm(navigate = navigation.goBack) {
    isClosingRef.current = true;
    navigate();
  };
}

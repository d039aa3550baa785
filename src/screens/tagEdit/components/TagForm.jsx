import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { SCREEN_MARGIN } from '../../../constants/layout';
import { useBottomInset } from '../../../hooks/useBottomInset';
import FormHeader from './FormHeader';
import IconPicker from './IconPicker';
import NameField from './NameField';
import ThresholdPicker from './ThresholdPicker';

/** The fields that adding and editing share. `form` comes from `useTagForm`. */
const TagForm = ({ title, form, children }) => {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const scrollRef = useRef(null);
  const nameInputRef = useRef(null);
  const { values, nameError, updateValues, submitForm } = form;

  function handleSave() {
    if (!submitForm()) {
      scrollRef.current.scrollTo({ y: 0 });
      nameInputRef.current.focus();
    }
  }

  // The keyboard covers the bottom inset, so the offset takes it back.
  return (
    <Screen>
      <FormHeader title={title} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SCREEN_MARGIN / 2 - bottomInset}
        className="flex-1"
      >
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-4 pb-4 pt-1.5">
            <NameField
              inputRef={nameInputRef}
              name={values.name}
              icon={values.icon}
              error={nameError}
              onChange={name => updateValues({ name })}
            />
            <IconPicker
              selectedIcon={values.icon}
              onChange={icon => updateValues({ icon })}
            />
            <ThresholdPicker
              thresholdHours={values.thresholdHours}
              onChange={thresholdHours => updateValues({ thresholdHours })}
            />
            {children}
          </View>
        </ScrollView>
        <View className="px-4 pt-2" style={{ paddingBottom: bottomInset }}>
          <Button label={t('tagEdit.save')} onPress={handleSave} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
};

export default TagForm;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import Section from '../../../components/Section';
import TagEmoji from '../../../components/TagEmoji';
import { useLocale } from '../../../context/LocaleContext';
import { useTheme } from '../../../context/ThemeContext';
import { MAX_NAME_LENGTH, getNameLength } from '../../../domain/tagName';

function getBorderClassName(error, isFocused) {
  if (error) {
    return 'border-error';
  }
  return isFocused ? 'border-accent' : 'border-surface';
}

/** Has no `maxLength`, which counts UTF-16 units and would cut pasted text. */
const NameField = ({ inputRef, name, icon, error, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Unlike that of Text, the alignment of TextInput is physical.
  const textAlign = useLocale().isRtl ? 'right' : 'left';
  const lengths = { length: getNameLength(name), max: MAX_NAME_LENGTH };

  return (
    <Section title={t('tagEdit.name')}>
      <Card
        className={`flex-row items-center gap-3 border-2 pe-4 ps-2.5 ${getBorderClassName(error, isFocused)}`}
      >
        <View className="h-11 w-11 items-center justify-center rounded-full bg-surfaceVariant">
          <TagEmoji icon={icon} size={20} />
        </View>
        <TextInput
          ref={inputRef}
          aria-label={t('tagEdit.name')}
          value={name}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={t('tagEdit.namePlaceholder')}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.accent}
          autoComplete="off"
          enterKeyHint="done"
          className="min-h-[62px] min-w-0 flex-1 px-0 py-2 font-sans text-input text-foreground"
          style={{ textAlign }}
        />
        <AppText
          className={`text-caption ${error === 'tooLong' ? 'text-error' : 'text-mutedForeground'}`}
        >
          {t('tagEdit.nameCounter', lengths)}
        </AppText>
      </Card>
      {error && (
        <FieldError message={t(`tagEdit.nameError.${error}`, lengths)} />
      )}
    </Section>
  );
};

export default NameField;

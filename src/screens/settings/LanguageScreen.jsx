import { useTranslation } from 'react-i18next';
import Footnote from '../../components/Footnote';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { useLocale } from '../../context/LocaleContext';
import OptionList from './components/OptionList';
import SettingsPage from './components/SettingsPage';
import { getLanguageLabel } from './optionLabels';

const LanguageScreen = () => {
  const { t } = useTranslation();
  const { language } = useLocale();
  const options = LANGUAGE_OPTIONS.map(value => ({
    value,
    label: getLanguageLabel(t, value),
    caption: ['system', language].includes(value)
      ? undefined
      : t(`languages.${value}`),
  }));

  return (
    <SettingsPage title={t('settings.language')}>
      <OptionList
        settingName="language"
        label={t('settings.language')}
        options={options}
      />
      <Footnote>{t('settings.restartHint')}</Footnote>
    </SettingsPage>
  );
};

export default LanguageScreen;

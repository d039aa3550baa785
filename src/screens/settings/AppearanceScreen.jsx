import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { useTranslation } from 'react-i18next';
import { APPEARANCE_OPTIONS } from '../../constants/appearances';
import OptionList from './components/OptionList';
import SettingsPage from './components/SettingsPage';
import { getAppearanceLabel } from './optionLabels';

const ICONS = { system: faCircleHalfStroke, light: faSun, dark: faMoon };

const AppearanceScreen = () => {
  const { t } = useTranslation();
  const options = APPEARANCE_OPTIONS.map(value => ({
    value,
    label: getAppearanceLabel(t, value),
    icon: ICONS[value],
  }));

  return (
    <SettingsPage title={t('settings.appearance')}>
      <OptionList
        settingName="appearance"
        label={t('settings.appearance')}
        options={options}
      />
    </SettingsPage>
  );
};

export default AppearanceScreen;

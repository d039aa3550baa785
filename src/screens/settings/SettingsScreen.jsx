import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../package.json';
import ActionRow from '../../components/ActionRow';
import AppText from '../../components/AppText';
import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenTitle from '../../components/ScreenTitle';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import { TAB_BAR_CLEARANCE } from '../../constants/layout';
import { useSettings } from '../../context/StoreContext';
import DataSection from './components/DataSection';
import { getAppearanceLabel, getLanguageLabel } from './optionLabels';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { language, appearance } = useSettings();

  return (
    <Screen>
      <View className="px-5 pb-2">
        <ScreenTitle>{t('tabs.settings')}</ScreenTitle>
      </View>
      <ScrollContent bottomClearance={TAB_BAR_CLEARANCE}>
        <RowGroup>
          <ActionRow
            icon={faGlobe}
            label={t('settings.language')}
            value={getLanguageLabel(t, language)}
            onPress={() => navigation.navigate('Language')}
          />
          <ActionRow
            icon={faCircleHalfStroke}
            label={t('settings.appearance')}
            value={getAppearanceLabel(t, appearance)}
            onPress={() => navigation.navigate('Appearance')}
          />
        </RowGroup>
        <Section title={t('settings.help')}>
          <RowGroup>
            <ActionRow
              icon={faTag}
              label={t('help.tagsTitle')}
              onPress={() => navigation.navigate('TagHelp')}
            />
            <ActionRow
              icon={faLink}
              label={t('link.title')}
              onPress={() => navigation.navigate('LinkHelp')}
            />
          </RowGroup>
        </Section>
        <DataSection />
        <View>
          <AppText className="text-center text-caption font-bold text-mutedForeground">
            {t('settings.version', { version })}
          </AppText>
          <Footnote>{t('settings.privacy')}</Footnote>
        </View>
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;

import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionRow from '../../../components/ActionRow';
import AppText from '../../../components/AppText';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { useIsNfcSupported } from '../../../context/NfcStatusContext';
import { useServices } from '../../../context/ServicesContext';
import { buildTapLink } from '../../../domain/tapLink';
import { useWriteLink } from '../../scan/useWriteLink';

const ShortcutsLink = ({ uid }) => {
  const { t } = useTranslation();
  return (
    <View className="px-4 py-3">
      <AppText className="text-caption text-mutedForeground">
        {t('link.shortcutsLabel')}
      </AppText>
      <AppText selectable className="text-caption font-medium text-foreground">
        {buildTapLink(uid)}
      </AppText>
    </View>
  );
};

const LinkSection = ({ tag }) => {
  const { t } = useTranslation();
  const { platform } = useServices();
  const isNfcSupported = useIsNfcSupported();
  const writeLink = useWriteLink();
  const { linkWritten } = tag;

  return (
    <Section title={t('link.title')}>
      <RowGroup>
        <ActionRow
          icon={linkWritten ? faLink : faLinkSlash}
          label={t(linkWritten ? 'link.writeAgain' : 'link.write')}
          hint={t(linkWritten ? 'link.statusWritten' : 'link.statusNotWritten')}
          isDisabled={!isNfcSupported}
          onPress={() => writeLink(tag)}
        />
        {platform === 'ios' && <ShortcutsLink uid={tag.uid} />}
      </RowGroup>
    </Section>
  );
};

export default LinkSection;

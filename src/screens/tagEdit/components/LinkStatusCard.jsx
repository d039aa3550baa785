import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { useIsNfcSupported } from '../../../context/NfcStatusContext';
import { useServices } from '../../../context/ServicesContext';
import { buildTapLink } from '../../../domain/tapLink';
import { useWriteLink } from '../../scan/useWriteLink';

const ShortcutsLink = ({ uid }) => {
  const { t } = useTranslation();
  return (
    <View className="rounded-2xl bg-surfaceVariant px-3 py-2.5">
      <AppText className="text-caption text-mutedForeground">
        {t('link.shortcutsLabel')}
      </AppText>
      <AppText selectable className="text-caption font-medium text-foreground">
        {buildTapLink(uid)}
      </AppText>
    </View>
  );
};

const LinkStatusCard = ({ tag }) => {
  const { t } = useTranslation();
  const { platform } = useServices();
  const isNfcSupported = useIsNfcSupported();
  const writeLink = useWriteLink();
  const { linkWritten } = tag;

  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row items-center gap-3">
        <IconTile
          icon={linkWritten ? faLink : faLinkSlash}
          tone={linkWritten ? 'accent' : 'neutral'}
        />
        <View className="flex-1">
          <AppText className="text-label font-medium text-foreground">
            {t('link.title')}
          </AppText>
          <AppText className="text-caption text-mutedForeground">
            {t(linkWritten ? 'link.statusWritten' : 'link.statusNotWritten')}
          </AppText>
        </View>
      </View>
      {platform === 'ios' && <ShortcutsLink uid={tag.uid} />}
      <Button
        label={t(linkWritten ? 'link.writeAgain' : 'link.write')}
        variant="tinted"
        size="compact"
        isDisabled={!isNfcSupported}
        onPress={() => writeLink(tag)}
      />
    </Card>
  );
};

export default LinkStatusCard;

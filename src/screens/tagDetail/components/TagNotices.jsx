import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionRow from '../../../components/ActionRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import { useCurrentTimeMs } from '../../../context/CurrentTimeContext';
import { useIsNfcSupported } from '../../../context/NfcStatusContext';
import { useRepositories } from '../../../context/StoreContext';
import { getTagStatus } from '../../../domain/tagStatus';
import { useWriteLink } from '../../scan/useWriteLink';

const TagNotices = ({ tag }) => {
  const { t } = useTranslation();
  const { tapRepository } = useRepositories();
  const isNfcSupported = useIsNfcSupported();
  const writeLink = useWriteLink();
  const isInFuture = getTagStatus(tag, useCurrentTimeMs()) === 'future';
  // Read once: the check lists every store key, and its result does not change.
  const [isCorrupt] = useState(() => tapRepository.hasCorruptHistory(tag.id));

  return (
    <>
      {isInFuture && <Notice message={t('tagDetail.futureNotice')} />}
      {isCorrupt && <Notice message={t('tagDetail.corruptNotice')} />}
      {isNfcSupported && !tag.linkWritten && (
        <RowGroup>
          <ActionRow
            icon={faLink}
            label={t('link.enable')}
            onPress={() => writeLink(tag)}
          />
        </RowGroup>
      )}
    </>
  );
};

export default TagNotices;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ScreenHeader from '../../../components/ScreenHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { useBreakpoints } from '../../../hooks/useBreakpoints';

/** A spacer as wide as Cancel centres the title, unless the text needs the room. */
const FormHeader = ({ title }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isNarrow } = useBreakpoints();
  const [cancelWidth, setCancelWidth] = useState(0);
  return (
    <ScreenHeader
      title={title}
      startAction={
        <View
          onLayout={event => setCancelWidth(event.nativeEvent.layout.width)}
        >
          <Button
            label={t('common.cancel')}
            variant="text"
            size="inline"
            onPress={goBack}
          />
        </View>
      }
      endAction={isNarrow ? undefined : <View style={{ width: cancelWidth }} />}
    />
  );
};

export default FormHeader;

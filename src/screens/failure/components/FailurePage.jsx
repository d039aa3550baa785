import { ScrollView, View } from 'react-native';
import ButtonColumn from '../../../components/ButtonColumn';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import Message from '../../../components/Message';
import Screen from '../../../components/Screen';
import { useContentPadding } from '../../../hooks/useContentPadding';

const FailurePage = ({ icon, tone, title, body, actions }) => (
  <Screen>
    <ScrollView contentContainerClassName="grow justify-center">
      <View style={useContentPadding()}>
        <Card isHero className="px-6 py-8">
          <Message
            illustration={<IconTile icon={icon} tone={tone} size="large" />}
            title={title}
            body={body}
          >
            {actions && <ButtonColumn actions={actions} />}
          </Message>
        </Card>
      </View>
    </ScrollView>
  </Screen>
);

export default FailurePage;

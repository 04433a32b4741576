import { useNavigation } from '@react-navigation/native';
import { PRACTICE_AREAS } from '../../../../common/practiceAreas.js';
import { followedAreasSchema } from '../../../../common/schemas/community.js';
import { Card } from '../../../components/Card';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { ChoiceField } from '../../../components/form/Field';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { followAreas, useFollowedAreas } from '../../../hooks/useArticles';
import { useForm } from '../../../hooks/useForm';
import { showToast } from '../../../utils/toast';

const TITLE = 'Follow areas';

function FollowingForm({ followed }) {
  const navigation = useNavigation();
  const form = useForm({
    schema: followedAreasSchema,
    defaults: followed,
    async onSubmit(choice) {
      await followAreas(choice);
      showToast('Your areas are saved.');
      navigation.popTo('community');
    },
  });
  return (
    <Screen title={TITLE} footer={<SubmitButton form={form} label="Save" />}>
      <Card>
        <Text>
          You are told in the app when there is news or a new guide in these areas. Nobody else sees
          what you follow.
        </Text>
        <ChoiceField
          form={form}
          name="practiceAreas"
          label="Practice areas"
          options={PRACTICE_AREAS}
          multiple
        />
      </Card>
    </Screen>
  );
}

export function FollowingScreen() {
  const query = useFollowedAreas();
  if (usableData(query)) return <FollowingForm followed={query.data} />;
  return <PlaceholderScreen title={TITLE} query={query} />;
}

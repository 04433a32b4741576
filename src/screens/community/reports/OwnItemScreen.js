import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { QueryView, usableData } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Hint } from '../../../components/Text';
import { withdrawAnswer, withdrawPost } from '../../../hooks/useForum';
import { useOwnItem } from '../../../hooks/useReports';
import { WithdrawButton } from '../posts/ContributionActions';
import { ItemCard } from './Item';

/** Where an author reads why something of theirs was hidden. */
export function OwnItemScreen({ id }) {
  const navigation = useNavigation();
  const query = useOwnItem(id);
  const item = usableData(query);
  const isPost = item?.postId === id;
  async function withdraw() {
    await (isPost ? withdrawPost : withdrawAnswer)(item);
    navigation.popTo('community');
  }
  const footer = item?.postId && (
    <WithdrawButton kind="caution" noun={item.kind} isPost={isPost} onConfirm={withdraw} />
  );
  return (
    <Screen title={item ? `Your ${item.kind}` : 'What you wrote'} footer={footer}>
      <QueryView query={query}>
        {({ status }) => (
          <>
            {status === 'visible' && <Banner tone="success" message="This is not hidden." />}
            <ItemCard item={item} />
            {status === 'hidden' && <Hint center>Only you and the moderators can see it.</Hint>}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import checkDecagram from '@iconify-icons/mdi/check-decagram';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Hint, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUser } from '../../../hooks/useAccount';
import { TOUCH_SIZE } from '../../../styles/theme';
import { formatAgo } from '../../../utils/dates';
import { dotted } from '../../../utils/lists';

/** Who wrote a post or answer, and when. A lawyer's leads to their profile and to Book. */
export function Byline({ item, note }) {
  const canBook = useUser().role === 'client';
  const profile = `/lawyers/${item.authorId}`;
  const author = (
    <Row style={styles.author}>
      <Avatar
        name={item.authorId && item.authorName}
        photoUrl={item.authorPhotoUrl}
        size={TOUCH_SIZE}
      />
      <Column grow style={styles.lines}>
        <Text variant="label">{item.authorName}</Text>
        {item.isLawyer && (
          <Badge
            icon={checkDecagram}
            tone="success"
            label={dotted('Lawyer', item.lawyerJurisdiction)}
          />
        )}
        {item.isModerator && <Badge tone="info" label="Moderator" />}
        <Hint variant="caption">
          {dotted(item.isMine ? 'You' : note, formatAgo(item.createdAt), item.editedAt && 'edited')}
        </Hint>
      </Column>
    </Row>
  );
  if (!item.isLawyer) return author;
  return (
    <Row>
      <Column grow>
        <Touchable to={profile}>{author}</Touchable>
      </Column>
      {canBook && (
        <Button
          kind="secondary"
          label="Book"
          aria-label={`Book ${item.authorName}`}
          to={`${profile}/book`}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ author: { gap: 12 }, lines: { gap: 2 } });

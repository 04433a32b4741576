import { jurisdictionKey } from '../../utils/searchWords.js';
import { photoUrl } from '../accounts/photoService.js';

const authorName = (row, isAnonymous) =>
  isAnonymous && !row.authorDeletedAt ? 'Anonymous' : row.authorName;

export const visibility = (row) => ({
  status: row.hidden ? 'hidden' : 'visible',
  hiddenReason: row.hiddenReason,
  openReports: row.openReports,
});

/** The licence for the place that the post is about, or else the lawyer's main one. */
const licenceFor = ({ jurisdiction }, licensedIn) =>
  licensedIn.find((place) => jurisdictionKey(place) === jurisdictionKey(jurisdiction ?? '')) ??
  licensedIn[0];

/** An anonymous author is left out for everyone, moderators included. */
function contributionView(viewer, post, row) {
  const isAnonymous = post.isAnonymous && row.authorId === post.authorId;
  const isNamed = !isAnonymous && !row.authorDeletedAt;
  const isLawyer = isNamed && row.licensedIn !== null;
  return {
    id: row.id,
    body: row.body,
    authorId: isNamed ? row.authorId : null,
    authorName: authorName(row, isAnonymous),
    authorPhotoUrl: isLawyer ? photoUrl(row.authorPhotoId) : null,
    isAnonymous,
    isLawyer,
    lawyerJurisdiction: isLawyer ? licenceFor(post, row.licensedIn) : null,
    isModerator: isNamed && row.authorRole === 'moderator',
    isMine: row.authorId === viewer.id,
    votes: row.votes,
    myVote: row.myVote ?? 0,
    ...visibility(row),
    createdAt: row.createdAt,
    editedAt: row.editedAt,
  };
}

export const postView = (viewer, post) => ({
  ...contributionView(viewer, post, post),
  type: post.type,
  title: post.title,
  practiceArea: post.practiceArea,
  jurisdiction: post.jurisdiction,
  isWithdrawn: post.isWithdrawn,
  answerCount: post.answerCount,
  isAnswered: post.isAnswered,
  acceptedAnswerId: post.acceptedAnswerId,
});

export const answerView = (viewer, post, answer) => ({
  ...contributionView(viewer, post, answer),
  postId: post.id,
  isByPoster: answer.authorId === post.authorId,
  isAccepted: answer.isAccepted && !answer.hidden,
});

/** A post, answer or review, as it is shown apart from its thread or profile. */
export const itemView = (viewer, item) => ({
  id: item.id,
  kind: item.kind,
  postId: item.postId,
  title: item.title,
  lawyerId: item.lawyerId,
  lawyerName: item.lawyerName,
  stars: item.stars,
  body: item.body,
  authorName: authorName(item, item.isAnonymous),
  isMine: item.authorId === viewer.id,
  ...visibility(item),
  createdAt: item.createdAt,
  editedAt: item.editedAt,
});

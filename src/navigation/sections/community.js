import accountGroup from '@iconify-icons/mdi/account-group-outline';
import flag from '@iconify-icons/mdi/flag-outline';
import { useUnreadSubjects } from '../../hooks/useNotices';
import { deferred } from '../../screens/deferred';

export const community = {
  label: 'Community',
  icon: accountGroup,
  useCount: () => useUnreadSubjects('/community').size,
  list: { path: 'community', title: 'Community', component: deferred('CommunityScreen') },
  whenNothingIsOpen: {
    title: 'Choose something to read',
    hint: 'Questions, discussions, news and guides open here.',
  },
  screens: [
    { path: 'posts/:id', title: 'Post', component: deferred('PostScreen') },
    {
      path: 'posts/:id/edit',
      title: 'Edit your post',
      isNested: true,
      component: deferred('EditPostScreen'),
    },
    { path: 'community/ask', title: 'Ask a question', component: deferred('AskScreen') },
    {
      path: 'community/discuss',
      title: 'Start a discussion',
      component: deferred('DiscussScreen'),
    },
    { path: 'community/yours/:id', title: 'What you wrote', component: deferred('OwnItemScreen') },
    { path: 'community/following', title: 'Follow areas', component: deferred('FollowingScreen') },
    { path: 'community/trends', title: 'Trends', component: deferred('TrendsScreen') },
    { path: 'articles/:id', title: 'Article', component: deferred('ArticleScreen') },
    {
      path: 'articles/:id/edit',
      title: 'Edit article',
      roles: ['moderator'],
      isNested: true,
      component: deferred('EditArticleScreen'),
    },
    {
      path: 'community/write',
      title: 'New article',
      roles: ['moderator'],
      component: deferred('NewArticleScreen'),
    },
  ],
};

export const reports = {
  label: 'Reports',
  icon: flag,
  list: { path: 'reports', title: 'Reports', component: deferred('ReportsScreen') },
  whenNothingIsOpen: {
    title: 'Choose an item',
    hint: 'Read it and what members said about it, then hide it or dismiss the reports.',
  },
  screens: [
    { path: 'reports/:id', title: 'Reported item', component: deferred('ReportedItemScreen') },
  ],
};

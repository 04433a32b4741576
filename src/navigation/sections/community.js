import accountGroup from '@iconify-icons/mdi/account-group-outline';
import flag from '@iconify-icons/mdi/flag-outline';
import { lazy } from 'react';
import { useUnreadSubjects } from '../../hooks/useNotices';

// These screens share most of their parts, and parts shared between chunks load at start-up.
const screen = (name) =>
  lazy(async () => ({ default: (await import('../../screens/community'))[name] }));

export const community = {
  label: 'Community',
  icon: accountGroup,
  useCount: () => useUnreadSubjects('/community').size,
  list: { path: 'community', title: 'Community', component: screen('CommunityScreen') },
  whenNothingIsOpen: {
    title: 'Choose something to read',
    hint: 'Questions, discussions, news and guides open here.',
  },
  screens: [
    { path: 'posts/:id', title: 'Post', component: screen('PostScreen') },
    {
      path: 'posts/:id/edit',
      title: 'Edit your post',
      isNested: true,
      component: screen('EditPostScreen'),
    },
    { path: 'community/ask', title: 'Ask a question', component: screen('AskScreen') },
    { path: 'community/discuss', title: 'Start a discussion', component: screen('DiscussScreen') },
    { path: 'community/yours/:id', title: 'What you wrote', component: screen('OwnItemScreen') },
    { path: 'community/following', title: 'Follow areas', component: screen('FollowingScreen') },
    { path: 'community/trends', title: 'Trends', component: screen('TrendsScreen') },
    { path: 'articles/:id', title: 'Article', component: screen('ArticleScreen') },
    {
      path: 'articles/:id/edit',
      title: 'Edit article',
      roles: ['moderator'],
      isNested: true,
      component: screen('EditArticleScreen'),
    },
    {
      path: 'community/write',
      title: 'New article',
      roles: ['moderator'],
      component: screen('NewArticleScreen'),
    },
  ],
};

export const reports = {
  label: 'Reports',
  icon: flag,
  list: { path: 'reports', title: 'Reports', component: screen('ReportsScreen') },
  whenNothingIsOpen: {
    title: 'Choose an item',
    hint: 'Read it and what members said about it, then hide it or dismiss the reports.',
  },
  screens: [
    { path: 'reports/:id', title: 'Reported item', component: screen('ReportedItemScreen') },
  ],
};

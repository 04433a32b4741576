import { api } from '../services/api';
import { createPostOnce } from '../services/postOnce';
import { keyOf, queryClient } from '../services/queryClient';
import { copyFromLists, refresh, replaceResource, useList, useResource } from './useServerData';
import { useSettled } from './useSettled';

const SHORTEST_COMPARED_TITLE = 8;

const pathOf = (id) => `/posts/${id}`;

export const usePosts = (search) =>
  useList('/posts', { search, keepPrevious: true, keepOffline: !search.q });

export const usePost = (id) =>
  useResource(pathOf(id), { ...copyFromLists('/posts', id), staleTime: 0 });

export const useAnswers = (postId) => useList(`${pathOf(postId)}/answers`, { staleTime: 0 });

export const useTrends = () => useResource('/trends');

export function useSimilarQuestions(title) {
  const q = useSettled(title.trim(), 400);
  const enabled = q.length >= SHORTEST_COMPARED_TITLE;
  const { items } = useList('/similar-questions', { search: { q }, enabled, keepPrevious: true });
  return enabled ? items : [];
}

/** Even a refused change shows that something is out of date. */
const thenRefresh = (request) =>
  request.finally(() => {
    refresh('/posts', '/similar-questions', '/trends', '/lawyers', '/me/items');
  });

const postOnce = createPostOnce();

export async function savePost(id, post) {
  const saved = await thenRefresh(id ? api.put(pathOf(id), post) : postOnce('/posts', post));
  replaceResource(pathOf(saved.id), saved);
  return saved;
}

export const withdrawPost = ({ id }) => thenRefresh(api.delete(pathOf(id)));

export const saveAnswer = (post, id, answer) =>
  thenRefresh(
    id ? api.put(`/answers/${id}`, answer) : postOnce(`${pathOf(post.id)}/answers`, answer),
  );

export const withdrawAnswer = ({ id }) => thenRefresh(api.delete(`/answers/${id}`));

export const acceptAnswer = (post, answerId) =>
  thenRefresh(api.put(`${pathOf(post.id)}/accepted-answer`, { answerId }));

/** Changes the loaded copies in place, so that a list does not reorder under the voter's thumb. */
export async function toggleUpvote({ id, myVote }) {
  const path = `/votes/${id}`;
  const tally = await (myVote === 1 ? api.delete(path) : api.put(path, { value: 1 }));
  const recount = (item) => (item?.id === id ? { ...item, ...tally } : item);
  queryClient.setQueriesData({ queryKey: keyOf('/posts') }, (data) =>
    data?.pages
      ? { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(recount) })) }
      : recount(data),
  );
  await queryClient.invalidateQueries({ queryKey: keyOf('/posts'), refetchType: 'none' });
}

import { api } from '../services/api';
import { refresh, replaceResource, useList, useResource } from './useServerData';

const FOLLOWED_AREAS = '/me/followed-areas';

const pathOf = (id) => `/articles/${id}`;

export const useArticles = (search) =>
  useList('/articles', { search, keepPrevious: true, keepOffline: !search.q });

export const useArticle = (id) => useResource(pathOf(id), { keepOffline: true });

async function remember(request) {
  try {
    const article = await request;
    replaceResource(pathOf(article.id), article);
    return article;
  } finally {
    refresh('/articles');
  }
}

export const saveArticle = (id, article) =>
  remember(id ? api.put(pathOf(id), article) : api.post('/articles', article));

export const togglePublished = ({ id, isPublished }) =>
  remember(api.post(`${pathOf(id)}/${isPublished ? 'unpublish' : 'publish'}`));

export async function deleteDraft({ id }) {
  await api.delete(pathOf(id));
  refresh('/articles');
}

// The form starts from this reply, so it must never be an old copy.
export const useFollowedAreas = () => useResource(FOLLOWED_AREAS, { gcTime: 0 });

export async function followAreas(choice) {
  replaceResource(FOLLOWED_AREAS, await api.put(FOLLOWED_AREAS, choice));
  refresh('/articles');
}

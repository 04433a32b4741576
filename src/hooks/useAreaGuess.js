import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { api } from '../services/api';
import { changeSearch } from '../stores/findStore';

const MAX_NAME_WORDS = 4;
// "dui" is a problem, although it begins a surname. "Mari" is an unfinished name.
const MIN_NAME_PREFIX = 4;

// Kept outside the screen, which is rebuilt when a tablet is turned.
const useChoice = create(() => null);

const wordsOf = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/\p{L}{2,}/gu) ?? [];

const begins = (name, word) =>
  word.length < MIN_NAME_PREFIX ? name === word : name.startsWith(word);

/** Whether the text finds a lawyer by name or city, as "Will Rent" might. */
async function namesLawyer(text, city, signal) {
  const words = wordsOf(text);
  if (words.length > MAX_NAME_WORDS) return false;
  // Almost any one word is somebody's name somewhere.
  const search = { q: text, ...(words.length === 1 && { city }) };
  const { items } = await api.post('/lawyers/query', search, { signal });
  return items
    .flatMap((lawyer) => wordsOf(`${lawyer.displayName} ${lawyer.city}`))
    .some((name) => words.some((word) => begins(name, word)));
}

async function readText(text, city, signal) {
  if (!text) return { text, areas: [] };
  const { items: areas } = await api.post('/practice-areas/suggest', { text }, { signal });
  const isProblem = areas.length > 0 && !(await namesLawyer(text, city, signal));
  return { text, areas, bestArea: isProblem ? areas[0] : undefined };
}

/**
 * Reads typed text as a problem in plain words, where it is one. `search` holds the fields to
 * search by, `area` is the guess in force, and `choose` changes it or, given null, drops it.
 */
export function useAreaGuess(typed, filters) {
  const { data, isPending } = useQuery({
    queryKey: ['practice-areas', typed, filters.city],
    queryFn: ({ signal }) => readText(typed, filters.city, signal),
    placeholderData: keepPreviousData,
    retry: false,
    gcTime: 0,
  });
  // If the guess fails, the words are searched for as they are.
  const { text, areas, bestArea } = (typed && data) || { text: isPending ? '' : typed, areas: [] };

  const isOffered = areas.length > 0 || wordsOf(text).length > MAX_NAME_WORDS;

  // A person's choice outlasts edits to the story, until the story suggests something else.
  const choice = useChoice();
  const choiceHolds = choice !== null && isOffered && choice.insteadOf === areas[0];
  useEffect(() => {
    if (!choiceHolds) useChoice.setState(null);
  }, [choiceHolds]);
  const wanted = choiceHolds ? choice.area : bestArea;

  return {
    isOffered,
    suggestions: areas,
    area: filters.area ? null : wanted,
    search: wanted ? { q: '', area: filters.area ?? wanted } : { q: text },
    choose(area) {
      useChoice.setState({ area, insteadOf: areas[0] });
      changeSearch({ area: undefined });
    },
  };
}

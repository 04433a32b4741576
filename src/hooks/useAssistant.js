import { useList } from './useServerData';

export const useAssistantSessions = () => useList('/assistant/sessions');

import { QueryPlaceholder } from './QueryView';
import { Screen } from './Screen';

/** Stands in for a form's screen until `query` has the data that the form starts from. */
export function PlaceholderScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

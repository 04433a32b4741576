import magnify from '@iconify-icons/mdi/magnify';
import tune from '@iconify-icons/mdi/tune-variant';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { US_JURISDICTIONS } from '../../../common/jurisdictions.js';
import { PRACTICE_AREAS } from '../../../common/practiceAreas.js';
import { postSearchSchema } from '../../../common/schemas/community.js';
import { ANY, Chip, ChipGroup, RemovableChip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { SearchBox } from '../../components/SearchBox';
import { Sheet } from '../../components/Sheet';
import { ChoiceField } from '../../components/form/Field';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SuggestField } from '../../components/form/SuggestField';
import { useForm } from '../../hooks/useForm';
import { useSettled } from '../../hooks/useSettled';
import { changeBrowsing, useCommunityStore } from '../../stores/communityStore';

const filtersSchema = postSearchSchema.pick({ area: true, jurisdiction: true });

const NO_MATCH = {
  icon: magnify,
  title: 'Nothing matches',
  hint: 'Try fewer words, or remove a filter.',
  action: {
    label: 'Clear search and filters',
    kind: 'secondary',
    onPress: () => changeBrowsing({ q: '', area: undefined, jurisdiction: undefined }),
  },
};

/**
 * The `search` to send for a list, its `empty` state, and what ListControls draws. Each view is
 * `{label, search, empty}`, and `filters` names the filters that apply.
 */
export function useBrowsing(views, filters) {
  const state = useCommunityStore();
  const q = useSettled(state.q).trim();
  const view = views.find(({ label }) => label === state.view) ?? views[0];
  const inForce = filters.filter((name) => state[name]).map((name) => [name, state[name]]);
  return {
    search: { q, ...Object.fromEntries(inForce), ...view.search },
    empty: q || inForce.length > 0 ? NO_MATCH : view.empty,
    controls: { views, view, filters, inForce },
  };
}

function FilterSheet({ filters, onClose }) {
  const { area = '', jurisdiction = '' } = useCommunityStore();
  const form = useForm({
    schema: filtersSchema,
    defaults: { area, jurisdiction },
    onSubmit(chosen) {
      changeBrowsing({ area: chosen.area, jurisdiction: chosen.jurisdiction });
      onClose();
    },
  });
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Show results" needsNetwork={false} />}
    >
      {filters.includes('jurisdiction') && (
        <SuggestField
          form={form}
          name="jurisdiction"
          label="Jurisdiction"
          placeholder="Anywhere"
          source={US_JURISDICTIONS}
        />
      )}
      <ChoiceField
        form={form}
        name="area"
        label="Practice area"
        options={[ANY, ...PRACTICE_AREAS]}
      />
    </Sheet>
  );
}

export function ListControls({ searchLabel, views, view, filters, inForce }) {
  const typed = useCommunityStore(({ q }) => q);
  const [isFiltering, setIsFiltering] = useState(false);
  return (
    <>
      <Row>
        <Column grow>
          <SearchBox label={searchLabel} value={typed} onChange={(q) => changeBrowsing({ q })} />
        </Column>
        <Chip
          icon={tune}
          label="Filters"
          style={styles.tall}
          onPress={() => setIsFiltering(true)}
        />
      </Row>
      {inForce.length > 0 && (
        <Row wrap>
          {inForce.map(([name, value]) => (
            <RemovableChip
              key={name}
              label={value}
              onRemove={() => changeBrowsing({ [name]: undefined })}
            />
          ))}
        </Row>
      )}
      <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.views}>
        <ChipGroup
          label="Show"
          options={views.map(({ label }) => label)}
          value={view.label}
          onChange={(label) => changeBrowsing({ view: label })}
        />
      </ScrollView>
      {isFiltering && <FilterSheet filters={filters} onClose={() => setIsFiltering(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ tall: { alignSelf: 'stretch' }, views: { flexGrow: 0 } });

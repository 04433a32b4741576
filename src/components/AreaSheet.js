import { PRACTICE_AREAS } from '../../common/practiceAreas.js';
import { Button } from './Button';
import { ChipGroup } from './Chip';
import { Sheet } from './Sheet';

const NONE = { value: '', label: 'None' };

/** Picks one practice area and closes, or with `multiple` stays open for several. */
export function AreaSheet({
  title,
  value,
  onChange,
  onClose,
  multiple = false,
  isOptional = false,
}) {
  function choose(choice) {
    onChange(choice);
    if (!multiple) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={multiple && <Button label="Done" onPress={onClose} />}
    >
      <ChipGroup
        label={title}
        options={isOptional ? [NONE, ...PRACTICE_AREAS] : PRACTICE_AREAS}
        multiple={multiple}
        value={value}
        onChange={choose}
      />
    </Sheet>
  );
}

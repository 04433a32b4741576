import { PRACTICE_AREAS } from '../../../common/practiceAreas.js';
import { ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';

export default function AreaSheet({ area, onChoose, onClose }) {
  function choose(chosen) {
    onChoose(chosen);
    onClose();
  }
  return (
    <Sheet title="Choose a practice area" onClose={onClose}>
      <ChipGroup label="Practice area" options={PRACTICE_AREAS} value={area} onChange={choose} />
    </Sheet>
  );
}

import { child, childrenBy, valueAt } from './docxPackage.js';
import { formatNumber } from './numberFormats.js';

const LEVELS = ['0', '1', '2', '3', '4', '5', '6', '7', '8'];

export const isOn = (setting) =>
  Boolean(setting) && !['0', 'false', 'off'].includes(setting.attributes.val);

function readLevel(defined, override) {
  const level = child(override, 'lvl') ?? defined;
  const restartsAt = valueAt(override, 'startOverride');
  const format = child(level, 'AlternateContent', 'Choice', 'numFmt') ?? child(level, 'numFmt');
  return {
    start: parseInt(restartsAt ?? valueAt(level, 'start') ?? valueAt(defined, 'start'), 10) || 0,
    startsAfresh: restartsAt !== undefined,
    restartsBelow: Number(valueAt(level, 'lvlRestart') ?? LEVELS.length),
    format: format?.attributes.format ?? format?.attributes.val,
    pattern: valueAt(level, 'lvlText') ?? '',
    isLegal: isOn(child(level, 'isLgl')),
    styleId: valueAt(level, 'pStyle'),
  };
}

/**
 * Word stores no clause numbers, only the rules for counting them. This gives `labelOf(properties)`,
 * to be called for each paragraph in order.
 */
export function createNumbering(numbering, styleSheet) {
  const styles = childrenBy(styleSheet, 'style', 'styleId');
  const definitions = childrenBy(numbering, 'abstractNum', 'abstractNumId');
  const instances = childrenBy(numbering, 'num', 'numId');
  const definitionOf = (numId) => definitions.get(valueAt(instances.get(numId), 'abstractNumId'));

  // Lists that share a definition go on counting from each other.
  const counters = new Map();
  const lists = new Map();
  for (const [numId, instance] of instances) {
    const listStyle = styles.get(valueAt(definitionOf(numId), 'numStyleLink'));
    const definition = definitionOf(valueAt(listStyle, 'pPr', 'numPr', 'numId') ?? numId);
    const defined = childrenBy(definition, 'lvl', 'ilvl');
    const overrides = childrenBy(instance, 'lvlOverride', 'ilvl');
    if (!counters.has(definition)) counters.set(definition, []);
    lists.set(numId, {
      counts: counters.get(definition),
      levels: LEVELS.map((depth) => readLevel(defined.get(depth), overrides.get(depth))),
    });
  }

  /** A paragraph's list and depth, which it may get from its style or that style's ancestors. */
  function placeOf(properties) {
    const lineage = new Set([valueAt(properties, 'pStyle')]);
    for (const id of lineage) lineage.add(valueAt(styles.get(id), 'basedOn'));
    const styleIds = [...lineage].filter(Boolean);
    const fromStyle = (id, name) => valueAt(styles.get(id), 'pPr', 'numPr', name);

    const list = lists.get(
      valueAt(properties, 'numPr', 'numId') ??
        styleIds.map((id) => fromStyle(id, 'numId')).find(Boolean),
    );
    const depthOf = (id) =>
      LEVELS.find((depth) => list?.levels[depth].styleId === id) ?? fromStyle(id, 'ilvl');
    const depth = valueAt(properties, 'numPr', 'ilvl') ?? styleIds.map(depthOf).find(Boolean) ?? 0;
    return { ...list, depth: Number(depth) };
  }

  return function labelOf(properties) {
    const { levels, counts, depth } = placeOf(properties);
    if (!levels?.[depth]) return '';

    levels.forEach((level, index) => {
      const restarts = index > depth ? depth < level.restartsBelow : level.startsAfresh;
      if (restarts) counts[index] = undefined;
      if (index > depth) return;
      level.startsAfresh = false;
      if (counts[index] === undefined) counts[index] = level.start;
      else if (index === depth) counts[index] += 1;
    });

    const { format, pattern, isLegal } = levels[depth];
    if (format === 'bullet') return '•';
    return pattern.replace(/%([1-9])/g, (placeholder, number) => {
      const level = levels[number - 1];
      const inDigits = isLegal && level.format !== 'decimalZero';
      return formatNumber(counts[number - 1] ?? level.start, inDigits ? 'decimal' : level.format);
    });
  };
}

import { Platform, View } from 'react-native';
import { CountBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { noteTabChosen } from '../stores/addressStore';
import { logo } from '../styles/logo';
import {
  barText,
  makeStyles,
  radii,
  scaled,
  spacing,
  TAB_BAR_HEIGHT,
  TOUCH_SIZE,
  type,
} from '../styles/theme';

const useNoCount = () => 0;

function Tab({ section: { label, icon, useCount = useNoCount }, isActive, isRail, onPress }) {
  const styles = useStyles();
  const count = useCount();
  const tone = isActive ? 'onHeader' : 'silver';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count ? `${label}, ${count} new` : label}
      onPress={onPress}
      style={isRail ? [styles.railTab, isActive && styles.activeRailTab] : styles.barTab}
    >
      {isActive && (
        <View style={[styles.indicator, isRail ? styles.railIndicator : styles.barIndicator]} />
      )}
      <Icon icon={icon} size={24} tone={tone} />
      <Text
        variant={isRail ? 'strong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        adjustsFontSizeToFit
        style={!isRail && styles.barLabel}
      >
        {label}
      </Text>
      <CountBadge count={count} style={isRail ? styles.railCount : styles.barCount} />
    </Touchable>
  );
}

export function TabBar({ sections, isRail, state, navigation, insets }) {
  const styles = useStyles();

  function open({ key, name }) {
    noteTabChosen();
    // The open tab's stack hears this and returns to its list.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.frame,
        isRail && [styles.rail, { paddingTop: insets.top }],
        { paddingBottom: insets.bottom },
      ]}
    >
      {isRail && (
        <Row style={styles.brand}>
          <Icon icon={logo} size={28} tone="onHeader" />
          <Text variant="heading" tone="onHeader">
            Counselhall
          </Text>
        </Row>
      )}
      <View role="tablist" aria-label="Sections" style={isRail ? styles.railTabs : styles.barTabs}>
        {sections.map(
          (section, index) =>
            section.list && (
              <Tab
                key={section.label}
                section={section}
                isRail={isRail}
                isActive={index === state.index}
                onPress={() => open(state.routes[index])}
              />
            ),
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.tabBar },
  indicator: { position: 'absolute', borderRadius: 2, backgroundColor: colors.onHeader },
  barTabs: { flexDirection: 'row', gap: 2, minHeight: TAB_BAR_HEIGHT },
  barTab: {
    flex: 1,
    // A browser cannot shrink a label to fit, so on the narrowest screens its tab widens.
    minWidth: Platform.select({ web: 'max-content' }),
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  barLabel: { ...barText(type.caption, { atLeast: 11, percentOfWidth: 2.8 }) },
  barIndicator: { top: 3, width: 30, height: 3 },
  barCount: { position: 'absolute', top: 4, left: '50%', marginLeft: 4 },
  rail: { width: scaled(216) },
  brand: { height: 72, paddingHorizontal: 20 },
  railTabs: { gap: spacing.xs, padding: spacing.sm },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_SIZE + spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
  },
  activeRailTab: { backgroundColor: colors.headerActive },
  railIndicator: { left: 0, width: 3, height: 30 },
  railCount: { marginLeft: 'auto' },
}));

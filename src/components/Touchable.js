import { useLinkTo } from '@react-navigation/native';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { noteLinkFollowed } from '../stores/addressStore';

const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

function PressTarget({ role = 'button', style, disabled, onPress, ...props }) {
  // On the web only buttons answer to the space bar by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled || !PRESSED_BY_SPACE.includes(role)) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={Platform.select({ web: pressOnSpace })}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

function Link({ to, onPress, ...props }) {
  const linkTo = useLinkTo();
  function follow(event) {
    if (event?.metaKey || event?.ctrlKey || event?.shiftKey) return;
    event?.preventDefault();
    onPress?.();
    noteLinkFollowed();
    linkTo(to);
  }
  return (
    <PressTarget role="link" href={props.disabled ? undefined : to} onPress={follow} {...props} />
  );
}

/** The base of everything that can be tapped. With `to`, an address in the app, it is a link. */
export function Touchable({ to, onPress, ...props }) {
  return to ? (
    <Link to={to} onPress={onPress} {...props} />
  ) : (
    <PressTarget onPress={() => onPress?.()} {...props} />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.98)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.6 },
});

import account from '@iconify-icons/mdi/account';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { serverAddress } from '../hooks/useServerData';
import { makeStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

function initialsOf(name) {
  const letters = (name ?? '')
    .split(',')[0]
    .split(' ')
    .flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}

export function Avatar({ name, photoUrl, size = 56 }) {
  const styles = useStyles();
  const initials = initialsOf(name);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {initials ? (
        <Text
          variant="strong"
          tone="onHeader"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={account} size={size * 0.6} tone="onHeader" />
      )}
      {photoUrl && (
        <Image
          source={serverAddress(photoUrl)}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.headerActive,
  },
}));

import microphoneOff from '@iconify-icons/mdi/microphone-off';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { makeStyles, radii, spacing } from '../../styles/theme';

function usePlayer(track) {
  const player = useRef(null);
  useEffect(() => {
    player.current.srcObject = new MediaStream([track]);
  }, [track]);
  return player;
}

export function Voice({ track }) {
  return <audio ref={usePlayer(track)} autoPlay />;
}

// Never cropped: people must see all that their camera shows the other side.
const WHOLE_PICTURE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

function Picture({ track, label, isMirrored }) {
  const style = { ...WHOLE_PICTURE, transform: isMirrored ? 'scaleX(-1)' : undefined };
  return (
    <video ref={usePlayer(track)} aria-label={label} autoPlay playsInline muted style={style} />
  );
}

/** A video `track` with a `caption`. `children` stand in while there is no track. */
export function Tile({ track, label, caption, isMuted, isMirrored, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      {track ? <Picture track={track} label={label} isMirrored={isMirrored} /> : children}
      {caption && (
        <Row gap="xs" style={styles.caption}>
          {isMuted && <Icon icon={microphoneOff} size={14} tone="onHeader" />}
          <Text variant="caption" tone="onHeader" numberOfLines={1}>
            {isMuted ? `${caption} (muted)` : caption}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.header,
  },
  caption: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    maxWidth: '92%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.md,
    backgroundColor: colors.tabBar,
  },
}));
